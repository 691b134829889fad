import { getAccount, revokeToken } from '../services/api/account';
import { storage } from '../services/device/storage';
import { tokenStorage } from '../services/device/tokenStorage';
import { ACCOUNT_KEY, currentUserId, useAccount } from './account';
import { holdInvitation, holdLink, stopAwaitingCode } from './onboarding';
import { eraseCache, openCache } from '../cache/persistence';
import { dropDraftsOf } from './drafts';
import { dropReceipts, loadPending } from './pending/items';
import { closeSheet, showToast } from './overlay';

const saveUser = (user) => storage.setItem(ACCOUNT_KEY, JSON.stringify({ version: 1, user }));

async function enter(token, user) {
  await Promise.all([openCache(user.id), loadPending(user.id)]);
  useAccount.setState({ token, user });
}

async function leave() {
  closeSheet();
  useAccount.setState({ token: null, user: null });
  await eraseCache();
}

/** Takes up the sign-in that is stored on the device, at launch or after another tab changed it. */
export async function resumeSession() {
  const [token, stored] = await Promise.all([tokenStorage.read(), storage.getItem(ACCOUNT_KEY)]);
  // iOS keeps the keychain after an uninstall, so a token alone is not a sign-in.
  const user = token && stored ? JSON.parse(stored).user : null;
  if (user && user.id === currentUserId()) return useAccount.setState({ token, user });
  if (currentUserId()) await leave();
  if (user) await enter(token, user);
}

export async function startSession({ token, user }) {
  await tokenStorage.write(token);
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
export async function refreshUser() {
  const known = useAccount.getState().user;
  const latest = await getAccount().catch(() => null);
  // A change made meanwhile is newer than this reply.
  if (latest && useAccount.getState().user === known) await updateUser(latest);
}

/** Pending matches stay on the device, for the next time that their owner signs in. */
async function endSession() {
  await leave();
  await tokenStorage.clear();
  await storage.removeItem(ACCOUNT_KEY);
}

export async function signOut() {
  const { token, user } = useAccount.getState();
  // Signing out works with no signal too: the only copy of the token is gone either way.
  revokeToken(token).catch(() => {});
  holdInvitation(null);
  holdLink(null);
  dropDraftsOf(user.id);
  await Promise.all([endSession(), dropReceipts(user.id)]);
}

/** A late 401 for an earlier token must not sign out whoever is signed in now. */
export function handleRefusedToken(token) {
  if (!token || token !== useAccount.getState().token) return;
  endSession();
  showToast('Please sign in again. Nothing you entered is lost.');
}
