import { localDay } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { randomId } from '../../services/device/randomId';
import { readDraft, writeDraft } from '../../store/drafts';
import { confirm } from '../../store/overlay';
import { hasScore, newDraft } from '../../utils/matchDraft';
import { useGroup } from '../useGroup';

/**
 * Returns a function that opens Record Match with `{ teamA, teamB }` filled in, and any of
 * `playedOn`, `tournamentMatchId` and `courtId`.
 */
export function useStartMatch({ replacesScreen } = {}) {
  const navigation = useNavigation();
  const groupId = useGroup().id;

  return async ({ teamA, teamB, ...filledIn }) => {
    const unsaved = readDraft(groupId);
    if (unsaved && hasScore(unsaved)) {
      const isSure = await confirm({
        title: 'Replace your unsaved match?',
        message:
          'You began entering another score and haven’t saved it. The + button takes you back to it.',
        confirmLabel: 'Replace it',
        destructive: true,
      });
      if (!isSure) return;
    }
    const startId = randomId();
    const seats = [...teamA, ...teamB];
    writeDraft(groupId, null, newDraft(localDay(new Date()), { ...filledIn, seats, startId }));
    navigation[replacesScreen ? 'replace' : 'navigate']('RecordMatch', { startId });
  };
}
