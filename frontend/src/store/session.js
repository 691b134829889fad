import { getAccount, revokeToken } from '../services/api/account';
import { storage } from '../services/device/storage';
import { tokenVault } from '../services/device/tokenVault';
import { currentUserId, useAccount } from './account';
import { holdInvitation, stopAwaitingCode } from './arrival';
import { eraseCache, openCache } from './cacheOnDisk';
import { dropDraftsOf } from './drafts';
import { dropReceipts, loadOutbox } from './outbox/items';
import { closeSheet, showToast } from './overlay';

export const ACCOUNT_KEY = 'account';

const saveUser = (user) => storage.setItem(ACCOUNT_KEY, JSON.stringify({ version: 1, user }));

async function enter(token, user) {
  await Promise.all([openCache(user.id), loadOutbox(user.id)]);
  useAccount.setState({ token, user });
}

async function leave() {
  closeSheet();
  useAccount.setState({ token: null, user: null });
  await eraseCache();
}

/** Takes up the sign-in that is stored on the device, at launch or after another tab changed it. */
export async function resumeSession() {
  const [token, stored] = await Promise.all([tokenVault.read(), storage.getItem(ACCOUNT_KEY)]);
  // iOS keeps the keychain after an uninstall, so a token alone is not a sign-in.
  const user = token && stored ? JSON.parse(stored).user : null;
  if (user && user.id === currentUserId()) return useAccount.setState({ token, user });
  if (currentUserId()) await leave();
  if (user) await enter(token, user);
}

export async function startSession({ token, user }) {
  await tokenVault.write(token);
  await saveUser(user);
  await enter(token, user);
  stopAwaitingCode();
}

/** Keeps the server's latest word on the signed-in user. */
export async function updateUser(user) {
  if (user.id !== currentUserId()) return;
  useAccount.setState({ user });
  await saveUser(user);
}

/** Offline, the stored profile stands. */
export const refreshUser = () => getAccount().then(updateUser, () => {});

/** Unsent matches stay on the device, for the next time that their owner signs in. */
async function endSession() {
  await leave();
  await tokenVault.clear();
  await storage.removeItem(ACCOUNT_KEY);
}

export async function signOut() {
  const { token, user } = useAccount.getState();
  // Signing out works with no signal too: the only copy of the token is gone either way.
  revokeToken(token).catch(() => {});
  holdInvitation(null);
  dropDraftsOf(user.id);
  await Promise.all([endSession(), dropReceipts(user.id)]);
}

/** A late 401 for an earlier token must not sign out whoever is signed in now. */
export function handleRefusedToken(token) {
  if (!token || token !== useAccount.getState().token) return;
  endSession();
  showToast('Please sign in again. Nothing you entered is lost.');
}
