import { create } from 'zustand';

export const ACCOUNT_KEY = 'account';

/** Who is signed in. `session.js` changes it, and keeps it on the device. */
export const useAccount = create(() => ({ token: null, user: null }));

export const currentUserId = () => useAccount.getState().user?.id ?? null;

export const useMe = () => useAccount((state) => state.user);

/** Decides which screens exist: "signedOut", "needsProfile" or "ready". */
export function stageOf({ user }) {
  if (!user) return 'signedOut';
  return user.displayName ? 'ready' : 'needsProfile';
}
