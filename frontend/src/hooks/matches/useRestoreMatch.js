import { cacheSavedMatch } from '../../cache/matches';
import { confirmedWrite } from '../../services/api/lostReply';
import { findMatch, restoreMatch } from '../../services/api/matches';
import { confirm, showToast } from '../../store/overlay';
import { useAction } from '../useAction';
import { useDuplicateText } from './useDuplicateText';

const restoreConfirmed = (match, answer) =>
  confirmedWrite(
    () => restoreMatch(match, answer),
    () => findMatch(match.groupId, match.id),
  );

/** `run(match)` undoes a delete, even once the screen that offered it has closed. */
export function useRestoreMatch() {
  const duplicateText = useDuplicateText();

  return useAction('Couldn’t restore the match', async (match) => {
    const restored = await restoreConfirmed(match).catch(async (error) => {
      if (error.code !== 'POSSIBLE_DUPLICATE') throw error;
      const isDifferent = await confirm({
        title: 'Is this a different match?',
        message: duplicateText(error.details.match),
        confirmLabel: 'Different match, restore it too',
        cancelLabel: 'Same match, leave it deleted',
      });
      return isDifferent && restoreConfirmed(match, { allowDuplicate: true });
    });
    if (!restored) return;
    cacheSavedMatch(restored);
    showToast('Match restored.');
  });
}
