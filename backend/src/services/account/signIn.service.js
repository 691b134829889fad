import { randomInt } from 'node:crypto';
import { LIMITS, SIGN_IN_CODE_LENGTH } from '@doubles/rules';
import { Login } from '../../models/login.model.js';
import { SignInCode } from '../../models/signInCode.model.js';
import { User } from '../../models/user.model.js';
import { HttpError, signedOut } from '../../utils/HttpError.js';
import { batchLoader } from '../../utils/batchLoader.js';
import { refundQuotas, spendQuotas } from '../quota.service.js';
import { userView } from './profile.service.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const CODE_MINUTES = 10;
const LOGIN_DAYS = 180;

function codeQuotas(address, network) {
  const reason = 'Too many codes have been requested.';
  return [
    // A whole club may share one IP address.
    { name: 'codes-network', subject: network, limit: 300, windowMs: 15 * MINUTE_MS, reason },
    { name: 'codes-burst', subject: address, limit: 5, windowMs: 15 * MINUTE_MS, reason },
    { name: 'codes-day', subject: address, limit: 20, windowMs: DAY_MS, reason },
  ];
}

export async function requestCode({ email, network }, { keyring, sendCode, config }) {
  const address = keyring.digest(email);
  const quotas = config.rateLimits ? codeQuotas(address, keyring.digest(network)) : [];
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

  await spendQuotas(quotas);
  try {
    // Sent before it is stored, so that a failure leaves the previous code working.
    await sendCode(email, code, CODE_MINUTES);
  } catch (error) {
    if (error.status === 503) await refundQuotas(quotas);
    throw error;
  }
  const expiresAt = new Date(Date.now() + CODE_MINUTES * MINUTE_MS);
  await SignInCode.updateOne(
    { _id: address },
    { codeHash: keyring.digest(email, code), attempts: 0, expiresAt },
    { upsert: true },
  );
  return { expiresAt };
}

const codeExpired = () =>
  new HttpError(400, 'CODE_EXPIRED', 'That code has expired or been used. Request a new one.');

function codeWrong(attemptsLeft) {
  const advice = attemptsLeft > 0 ? 'Check the latest email and try again.' : 'Request a new one.';
  return new HttpError(400, 'CODE_WRONG', `That code isn’t right. ${advice}`, { attemptsLeft });
}

async function redeemCode(address, codeHash) {
  // The attempt is counted before it is judged, so guesses sent at once get no extra tries.
  const live = await SignInCode.findOneAndUpdate(
    { _id: address, expiresAt: { $gt: new Date() } },
    { $inc: { attempts: 1 } },
    { returnDocument: 'after', lean: true },
  );
  if (!live) throw codeExpired();
  if (live.attempts > LIMITS.signInAttempts) {
    throw new HttpError(429, 'CODE_LOCKED', 'Too many wrong tries. Request a new code.');
  }
  if (live.codeHash !== codeHash) throw codeWrong(LIMITS.signInAttempts - live.attempts);
  const { deletedCount } = await SignInCode.deleteOne({ _id: address, codeHash });
  if (deletedCount === 0) throw codeExpired();
}

export async function verifyCode({ email, code }, { keyring }) {
  await redeemCode(keyring.digest(email), keyring.digest(email, code));
  const user = await User.findOneAndUpdate(
    { email },
    {},
    { upsert: true, returnDocument: 'after', lean: true },
  );
  const expiresAt = new Date(Date.now() + LOGIN_DAYS * DAY_MS);
  const login = await Login.create({ userId: user._id, expiresAt });
  return { token: keyring.tokenFor(login), user: userView(user) };
}

const findLogin = batchLoader((ids) => Login.find({ _id: { $in: ids } }, '_id').lean());

/** Refuses a token whose login has been revoked. */
export async function confirmLogin({ loginId, userId }) {
  if (await findLogin(loginId)) return;
  // Lets a device that never heard back from "Delete account" learn that it happened.
  const isDeleted = !(await User.exists({ _id: userId }));
  throw Object.assign(signedOut(), isDeleted && { details: { accountDeleted: true } });
}

export async function endLogin({ loginId }) {
  await Login.deleteOne({ _id: loginId });
}
