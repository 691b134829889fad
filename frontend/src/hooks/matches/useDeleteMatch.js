import { cacheSavedMatch } from '../../cache/matches';
import { confirmedWrite } from '../../services/api/lostReply';
import { deleteMatch, listDeletedMatches } from '../../services/api/matches';
import { confirm, showToast } from '../../store/overlay';
import { useLaterRoundDialog } from '../tournaments/useLaterRoundDialog';
import { useAction } from '../useAction';
import { useRestoreMatch } from './useRestoreMatch';

/** Deletes a match, and succeeds too if it got through without a reply. */
export const deleteConfirmed = (match) =>
  confirmedWrite(
    () => deleteMatch(match),
    async () => (await listDeletedMatches(match.groupId)).find(({ id }) => id === match.id),
  );

/** `run()` asks, and then deletes the match and calls `onDeleted`. */
export function useDeleteMatch(match, onDeleted) {
  const restore = useRestoreMatch();
  const explainLaterRound = useLaterRoundDialog();
  const { run, isBusy } = useAction('Couldn’t delete the match', async () => {
    try {
      await deleteConfirmed(match);
    } catch (error) {
      if (explainLaterRound(error)) return;
      throw error;
    }
    onDeleted();
    cacheSavedMatch({ ...match, deleted: true });
    showToast('Match deleted.', { label: 'Undo', onPress: () => restore.run(match) });
  });

  async function askFirst() {
    const isSure = await confirm({
      title: 'Delete this match?',
      message:
        'Later ratings will be worked out again without it. You can restore it from Deleted matches in Settings.',
      confirmLabel: 'Delete match',
      destructive: true,
    });
    if (isSure) run();
  }

  return { run: askFirst, isBusy };
}
