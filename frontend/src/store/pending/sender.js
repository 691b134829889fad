import { onForeground } from '../../services/device/lifecycle';
import { useAccount } from '../account';
import { hasNoNetwork, onReconnect } from '../connection';
import { cacheSavedMatch } from '../../cache/matches';
import { showToast } from '../overlay';
import { deliver } from './deliver';
import { dropOldReceipts, loadPending } from './items';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 30_000;

const isDue = (item) => !item.refusal && !item.deliveredAt;

let running = null;
let failures = 0;
let timer;

async function sendInOrder() {
  // Read again each time round, since the queue and the account may change while a request is out.
  for (;;) {
    const { token, user } = useAccount.getState();
    // An item that never left the device can be edited or discarded without a follow-up.
    if (!user || hasNoNetwork()) return;
    const next = (await loadPending(user.id)).find(isDue);
    if (!next) return;

    const isOwnerHere = () => useAccount.getState().token === token;
    const result = await deliver(
      next,
      { token },
      (match) => isOwnerHere() && cacheSavedMatch(match),
    );
    if (result?.refusal && isOwnerHere())
      showToast('A match needs your attention before it counts.');
    failures = 0;
  }
}

function retryLater(error) {
  const backOff = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
  timer = setTimeout(sendPending, Math.max(backOff, (error.retryAfterSeconds ?? 0) * 1000));
}

/** Sends what is due, oldest first. A pass that is asked for during another follows it. */
export function sendPending() {
  if (running) {
    running.again = true;
    return running.done;
  }
  clearTimeout(timer);
  const pass = { again: false };
  running = pass;
  pass.done = sendInOrder().then(
    () => {
      running = null;
      failures = 0;
      return pass.again && sendPending();
    },
    (error) => {
      running = null;
      retryLater(error);
    },
  );
  return pass.done;
}

/** Keeps the signed-in account's queue moving. Returns a function that stops it. */
export function startSendingPending(userId) {
  const stops = [onReconnect(sendPending), onForeground(sendPending)];
  // For what no event announces, such as a match left behind by another tab.
  const sweep = setInterval(() => failures === 0 && sendPending(), LONGEST_WAIT_MS);
  dropOldReceipts(userId).then(sendPending);
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
    clearInterval(sweep);
    failures = 0;
  };
}
