import { focusManager } from '@tanstack/react-query';
import { watchRequests } from '../services/api/client';
import { explainRefusal } from '../services/api/serverRelease';
import { onNetwork, onVisibility } from '../services/device/lifecycle';
import { onOtherTabWrite } from '../services/device/otherTabs';
import { ACCOUNT_KEY, currentUserId, useAccount } from './account';
import { confirmsDeletion, finishDeletion } from './accountDeletion';
import { noteNetwork, noteReach, onReconnect } from './connection';
import { loadPending, PENDING_PREFIX } from './pending/items';
import { PERSISTED_PREFIX, reloadStores } from './persisted';
import { noteGroupWrite } from '../cache/groups';
import { cacheKeys, queryClient } from '../cache/queryClient';
import { handleRefusedToken, resumeSession } from './session';

function followOtherTab(key) {
  if (key === ACCOUNT_KEY) resumeSession();
  else if (key === `${PERSISTED_PREFIX}drafts`) reloadStores('drafts');
  else if (key.startsWith(PENDING_PREFIX) && currentUserId()) loadPending(currentUserId());
}

/** Connects the stores to the device and reads back what it holds. It needs no network. */
export async function launchStores() {
  watchRequests({
    currentToken: () => useAccount.getState().token,
    onReach: noteReach,
    onTokenRefused: (token, error) =>
      confirmsDeletion(error) ? finishDeletion() : handleRefusedToken(token),
    explainRefusal,
    onGroupWrite: noteGroupWrite,
  });
  onNetwork(noteNetwork);
  onVisibility((isVisible) => focusManager.setFocused(isVisible));
  onReconnect(() =>
    queryClient.invalidateQueries({ queryKey: cacheKeys.groups }, { cancelRefetch: false }),
  );
  onOtherTabWrite(followOtherTab);

  await reloadStores();
  await resumeSession();
}
