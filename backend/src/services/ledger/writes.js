import { setTimeout as sleep } from 'node:timers/promises';
import { inTransaction } from '../../models/connection.js';
import { Group } from '../../models/group.model.js';
import { keyedQueue } from '../../utils/keyedQueue.js';
import { notFound, unavailable } from '../../utils/Refusal.js';
import { roleIn } from './access.js';
import { bookAfter, cachedBook, latestBook } from './scorebook.js';

const SETUP_CHANGE = { revision: 1, setupRevision: 1 };
const MATCH_CHANGE = { revision: 1 };

/** What a change returns when it finds nothing to do. The revision then stays as it was. */
export const UNCHANGED = Symbol('unchanged');

const writeInTurn = keyedQueue();

/** A transaction sees another process's commit a moment before a majority read does. */
async function bookAt(groupId, revision) {
  let book = cachedBook(groupId, revision) ?? (await latestBook(groupId));
  for (let waits = 0; book.group.revision < revision; waits += 1) {
    if (waits === 500) throw unavailable();
    await sleep(2);
    book = await latestBook(groupId);
  }
  return book;
}

// Raising the revision first locks the group against every process, so the book is exact.
const lockedChange = (groupId, raise, change, timeoutMS) =>
  inTransaction(async (session) => {
    const before = await Group.findByIdAndUpdate(
      groupId,
      { $inc: raise },
      { session, projection: 'revision', lean: true },
    );
    if (!before) throw notFound();
    const book = await bookAt(groupId, before.revision);
    const outcome = await change({ book, revision: before.revision + 1, session });
    if (outcome === UNCHANGED) await session.abortTransaction();
    return { book, outcome };
  }, timeoutMS);

// The guard has checked the role already, but it may have changed since.
const asCaller = (access, change) => (write) =>
  change({ ...write, userId: access.userId, role: roleIn(write.book, access) });

/** Runs `change({ book, revision, session })` on a group, whoever asks, and gives its outcome. */
export const changeGroup = (groupId, change, timeoutMS) =>
  writeInTurn(groupId, async () => {
    const { outcome } = await lockedChange(groupId, SETUP_CHANGE, change, timeoutMS);
    return outcome;
  });

/** A member's change to anything but matches. Gives the book after it. */
export async function changeSetup(access, change) {
  await changeGroup(access.groupId, asCaller(access, change));
  return latestBook(access.groupId);
}

/** A member's change to one match, which `change` returns. Gives it with the book after it. */
export const changeMatch = (access, change) =>
  writeInTurn(access.groupId, async () => {
    const { book, outcome } = await lockedChange(
      access.groupId,
      MATCH_CHANGE,
      asCaller(access, change),
    );
    return outcome === UNCHANGED ? { book } : { book: bookAfter(book, outcome), match: outcome };
  });

/** Tells these groups' readers that something in their setup, such as a name, has changed. */
export const markSetupChanged = (groupIds, session) =>
  Group.updateMany({ _id: { $in: groupIds } }, { $inc: SETUP_CHANGE }, { session });
