import { inTransaction } from '../../models/connection.js';
import { User } from '../../models/user.model.js';
import { keyedMutex } from '../../utils/keyedMutex.js';
import { signedOut } from '../../utils/HttpError.js';

const withWriteLock = keyedMutex();

/** Reads an account and holds it against other transactions, its own deletion among them. */
export async function lockAccount(userId, session) {
  const user = await User.findByIdAndUpdate(userId, { $inc: { revision: 1 } }, { session }).lean();
  if (!user) throw signedOut();
  return user;
}

/** Runs `change(user, session)` in a transaction that holds the account. */
export const changeAccount = (userId, change) =>
  withWriteLock(userId, (deadline) =>
    inTransaction(async (session) => change(await lockAccount(userId, session), session), deadline),
  );
