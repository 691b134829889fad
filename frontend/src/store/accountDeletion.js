import { deleteAccount } from '../services/api/account';
import { currentUserId } from './account';
import { chooseGroup } from './activeGroup';
import { dropWithdrawal } from './analytics';
import { dropCalendarLinks } from './calendarLinks';
import { dropDraftsOf } from './drafts';
import { dropPending } from './pending/items';
import { signOut } from './session';

/** Deletes the account on the server, and then all that this device holds for it. */
export async function eraseAccount() {
  const userId = currentUserId();
  await deleteAccount();
  // Another request may have met the revoked token first, and signed the user out already.
  if (currentUserId() === userId) {
    chooseGroup(undefined);
    await signOut();
  }
  dropDraftsOf(userId);
  dropCalendarLinks(userId);
  dropWithdrawal(userId);
  await dropPending(userId);
}
