import { refreshAfterWrite } from '../../cache/groups';
import { onForeground } from '../../services/device/lifecycle';
import { guestsAwaitedBy } from '../../utils/pendingGuests';
import { useAccount } from '../account';
import { hasNoNetwork, onReconnect } from '../connection';
import { showToast } from '../overlay';
import { deliver } from './deliver';
import { dropOldReceipts, loadPending } from './items';
import { KINDS } from './kinds';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 30_000;

let running = null;
let failures = 0;
let timer;

/** The oldest item that can go now. A group's go first, so that no exercise log holds up a match. */
function nextDue(items, passedOver) {
  const due = items
    .filter((item) => !item.refusal && !item.deliveredAt && !passedOver.has(item.clientId))
    .filter((item) => guestsAwaitedBy(item, items).length === 0);
  return due.find((item) => item.groupId) ?? due[0];
}

const isNewMatch = ({ kind }, record) =>
  kind === 'match' && record.version === 1 && !record.deleted;

async function sendInOrder(onWritten) {
  // A postponed item is tried once in each pass, and lets the others by.
  const postponed = new Set();
  // Read again each time round, since the queue and the account may change while a request is out.
  for (;;) {
    const { token, user } = useAccount.getState();
    // An item that never left the device can be edited or discarded without a follow-up.
    if (!user || hasNoNetwork()) return;
    const next = nextDue(await loadPending(user.id), postponed);
    if (!next) return;

    const { cache, heldText } = KINDS[next.kind];
    const isOwnerHere = () => useAccount.getState().token === token;
    const result = await deliver(next, { token }, (record) => {
      if (!isOwnerHere()) return;
      cache(record, next.groupId);
      if (next.groupId) onWritten(next.groupId, isNewMatch(next, record) ? record : undefined);
    });
    if (result?.postponed) postponed.add(next.clientId);
    if (result?.refusal && isOwnerHere()) showToast(heldText);
    failures = 0;
  }
}

/** A group is refetched once, however many of its items went. */
async function sendAndRefresh() {
  const writes = [];
  try {
    await sendInOrder((groupId, added) => writes.push({ groupId, added }));
  } finally {
    const onlyAdded = writes.length === 1 ? writes[0].added : undefined;
    new Set(writes.map(({ groupId }) => groupId)).forEach((id) => refreshAfterWrite(id, onlyAdded));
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
  pass.done = sendAndRefresh().then(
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
