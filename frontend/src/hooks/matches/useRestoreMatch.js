import { useAction } from '../useAction';
import { restoreMatch } from '../../services/api/matches';
import { cacheSavedMatch } from '../../cache/matches';
import { showToast } from '../../store/overlay';

/** `run(match)` undoes a delete, even once the screen that offered it has closed. */
export const useRestoreMatch = () =>
  useAction('Couldn’t restore the match', async ({ groupId, id }) => {
    cacheSavedMatch(await restoreMatch(groupId, id));
    showToast('Match restored.');
  });
