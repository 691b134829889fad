import { ONE_SITTING_MS } from '../../utils/matchDraft';
import { usePendingItems } from '../matches/usePending';
import { useGroup } from '../useGroup';
import { useMinute } from '../useToday';

/** Whether the last set that was entered for this group, on this device and lately, was unfinished. */
export function useAfterUnfinished() {
  const groupId = useGroup().id;
  const now = useMinute();
  const last = usePendingItems().findLast(
    (item) => item.kind === 'match' && item.groupId === groupId,
  );
  return now - last?.queuedAt < ONE_SITTING_MS && last.entry.sets.at(-1).status === 'unfinished';
}
