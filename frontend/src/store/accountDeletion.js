import { deleteAccount, getAccount } from '../services/api/account';
import { userError } from '../utils/errors';
import { currentUserId } from './account';
import { chooseGroup } from './activeGroup';
import { dropWithdrawal } from './analytics';
import { dropCalendarLinks } from './calendarLinks';
import { hasNoNetwork } from './connection';
import { showToast } from './overlay';
import { dropPending } from './pending/items';
import { persistedStore } from './persisted';
import { signOut } from './session';

/** The account whose deletion this device has asked for, until it knows the outcome. */
const useDeletion = persistedStore('accountDeletion', { userId: null });

const UNCONFIRMED =
  'There was no answer, so it may or may not be deleted. If it is, you will be signed out when your signal is back.';

const saysDeleted = (error) => Boolean(error.details?.accountDeleted);

/** Whether a refused token is the late answer to this device's own "Delete account". */
export const confirmsDeletion = (error) =>
  saysDeleted(error) &&
  Boolean(currentUserId()) &&
  useDeletion.getState().userId === currentUserId();

/** Clears all that this device holds for the signed-in account, which the server has deleted. */
export async function finishDeletion() {
  const userId = currentUserId();
  if (!userId) return;
  useDeletion.setState({ userId: null });
  chooseGroup(undefined);
  dropCalendarLinks(userId);
  dropWithdrawal(userId);
  await signOut();
  await dropPending(userId);
  showToast('Your account is deleted.');
}

/** Deletes the account on the server, and then on this device. */
export async function eraseAccount() {
  useDeletion.setState({ userId: currentUserId() });
  try {
    await deleteAccount();
  } catch (error) {
    // The request may have got through all the same. If so, this one is refused for that reason.
    const answer = error.status === 401 ? error : await getAccount().catch((failure) => failure);
    if (!saysDeleted(answer)) {
      if (answer.status === 0 && !hasNoNetwork()) throw userError(UNCONFIRMED);
      throw error;
    }
  }
  await finishDeletion();
}
