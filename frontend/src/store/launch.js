import { focusManager } from '@tanstack/react-query';
import { watchRequests } from '../services/api/client';
import { onNetwork, onVisibility } from '../services/device/lifecycle';
import { onOtherTabWrite } from '../services/device/otherTabs';
import { currentUserId, useAccount } from './account';
import { noteNetwork, noteReach, onReconnect } from './connection';
import { loadOutbox, OUTBOX_PREFIX } from './outbox/items';
import { KEPT_PREFIX, reloadStores } from './persisted';
import { cacheKeys, serverCache } from './serverCache';
import { ACCOUNT_KEY, handleRefusedToken, resumeSession } from './session';

function followOtherTab(key) {
  if (key === ACCOUNT_KEY) resumeSession();
  else if (key === `${KEPT_PREFIX}drafts`) reloadStores('drafts');
  else if (key.startsWith(OUTBOX_PREFIX) && currentUserId()) loadOutbox(currentUserId());
}

/** Connects the stores to the device and reads back what it holds. It needs no network. */
export async function launchStores() {
  watchRequests({
    currentToken: () => useAccount.getState().token,
    onReach: noteReach,
    onTokenRefused: handleRefusedToken,
  });
  onNetwork(noteNetwork);
  onVisibility((isVisible) => focusManager.setFocused(isVisible));
  onReconnect(() =>
    serverCache.invalidateQueries({ queryKey: cacheKeys.groups }, { cancelRefetch: false }),
  );
  onOtherTabWrite(followOtherTab);

  await reloadStores();
  await resumeSession();
}
