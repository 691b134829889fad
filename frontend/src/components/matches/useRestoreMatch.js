import { useAction } from '../../hooks/useAction';
import { restoreMatch } from '../../services/api/matches';
import { keepSavedMatch } from '../../store/matchCache';
import { showToast } from '../../store/overlay';

/** `run(match)` undoes a delete, even once the screen that offered it has closed. */
export const useRestoreMatch = () =>
  useAction('Couldn’t restore the match', async ({ groupId, id }) => {
    keepSavedMatch(await restoreMatch(groupId, id));
    showToast('Match restored.');
  });
