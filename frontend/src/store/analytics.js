import { mayMeasure } from '@doubles/rules';
import { Mutex } from 'async-mutex';
import { changeAccount, postEvent } from '../services/api/account';
import { onForeground } from '../services/device/lifecycle';
import { readTrackingStatus } from '../services/device/tracking';
import { currentUserId, useAccount, useMe } from './account';
import { onReconnect } from './connection';
import { persistedStore, reloadStores } from './persisted';
import { refreshUser, updateUser } from './session';

const WITHDRAWALS = 'consentWithdrawals';

/** Each account's "off" that the server has yet to hear. It outranks whatever the server says. */
const useWithdrawals = persistedStore(WITHDRAWALS, { byUser: {} });
// One exchange at a time, so that an older reply can't undo a newer choice.
const exchanging = new Mutex();

const setWithdrawal = (userId, changes) =>
  useWithdrawals.setState(({ byUser }) => ({ byUser: { ...byUser, [userId]: changes } }));

export const dropWithdrawal = (userId) => setWithdrawal(userId, undefined);

const isOn = (user, { byUser }) => Boolean(user) && mayMeasure(user) && !byUser[user.id];
const isOnNow = () => isOn(useAccount.getState().user, useWithdrawals.getState());

export const useIsMeasured = () => isOn(useMe(), useWithdrawals());

function withdraw(trackingStatus) {
  const { user } = useAccount.getState();
  const changes = { analyticsConsent: false, ...(trackingStatus && { trackingStatus }) };
  setWithdrawal(user.id, changes);
  // Other browser tabs follow the stored user.
  return updateUser({ ...user, ...changes });
}

async function saveChoice(changes) {
  const user = await changeAccount(changes);
  await updateUser(user);
  dropWithdrawal(user.id);
}

async function followSystem() {
  if (!isOnNow()) return;
  const status = await readTrackingStatus();
  if (status !== 'granted' && isOnNow()) await withdraw(status);
}

async function sendWithdrawal() {
  const changes = useWithdrawals.getState().byUser[currentUserId()];
  if (changes) await saveChoice(changes);
}

// With no signal the withdrawal is kept, and sent when the connection is back.
const sendWithdrawalSoon = () => exchanging.runExclusive(sendWithdrawal).catch(() => {});

async function recheckConsent() {
  await exchanging.runExclusive(async () => {
    await reloadStores(WITHDRAWALS);
    await followSystem();
    await refreshUser();
    // Consent may have been given on another device.
    await followSystem();
  });
  await sendWithdrawalSoon();
}

export const turnAnalyticsOn = () =>
  exchanging.runExclusive(() => saveChoice({ analyticsConsent: true, trackingStatus: 'granted' }));

/** Takes effect at once, with or without a connection. Pass the answer to a prompt, if there was one. */
export function turnAnalyticsOff(trackingStatus) {
  withdraw(trackingStatus);
  sendWithdrawalSoon();
}

/** Follows the account and the system's permission. Returns a function that stops it. */
export function watchConsent() {
  recheckConsent();
  const stops = [onForeground(recheckConsent), onReconnect(sendWithdrawalSoon)];
  return () => stops.forEach((stop) => stop());
}

/** Sends an event if it may be sent now. One that fails is not kept for later. */
export async function track(name, detail) {
  if (!isOnNow() || (await readTrackingStatus()) !== 'granted' || !isOnNow()) return;
  postEvent({ name, detail }).catch((error) => error.status === 403 && recheckConsent());
}
