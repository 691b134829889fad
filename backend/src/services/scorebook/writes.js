import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { inTransaction } from '../../models/connection.js';
import { Group } from '../../models/group.model.js';
import { keyedMutex } from '../../utils/keyedMutex.js';
import { notFound, unavailable } from '../../utils/HttpError.js';
import { createOnce } from '../createOnce.js';
import { roleIn } from './access.js';
import { scorebookAfter, cachedScorebook, evictScorebook, latestScorebook } from './cache.js';

const SETUP_CHANGE = { revision: 1, setupRevision: 1 };
const MATCH_CHANGE = { revision: 1 };

/** What a change returns when it finds nothing to do. The revision then stays as it was. */
export const UNCHANGED = Symbol('unchanged');
/** What a change returns when it has deleted the group. */
export const DELETED = Symbol('deleted');

/** Whether setting these fields would leave a record as it is. */
export const changesNothing = (record, changes) =>
  Object.entries(changes).every(([name, value]) => isDeepStrictEqual(record[name], value));

const withWriteLock = keyedMutex();

/** A transaction sees another process's commit a moment before a majority read does. */
async function scorebookAt(groupId, revision) {
  let scorebook = cachedScorebook(groupId, revision) ?? (await latestScorebook(groupId));
  for (let waits = 0; scorebook.group.revision < revision; waits += 1) {
    if (waits === 500) throw unavailable();
    await sleep(2);
    scorebook = await latestScorebook(groupId);
  }
  return scorebook;
}

// Raising the revision first locks the group against every process, so the scorebook is exact.
const lockedChange = (groupId, raise, change, deadline) =>
  inTransaction(async (session) => {
    const before = await Group.findByIdAndUpdate(
      groupId,
      { $inc: raise },
      { session, projection: 'revision', lean: true },
    );
    if (!before) throw notFound();
    const scorebook = await scorebookAt(groupId, before.revision);
    const outcome = await change({ scorebook, revision: before.revision + 1, session });
    if (outcome === UNCHANGED) await session.abortTransaction();
    return { scorebook, outcome };
  }, deadline);

// The guard has checked the role already, but it may have changed since.
const asCaller = (access, change) => (write) =>
  change({ ...write, userId: access.userId, role: roleIn(write.scorebook, access) });

/**
 * Runs `change({ scorebook, revision, session })` on a group and gives its outcome. It is for those
 * who have no role there to check, such as someone who is joining.
 */
export const changeGroupWithoutRoleCheck = (groupId, change) =>
  withWriteLock(groupId, async (deadline) => {
    const { outcome } = await lockedChange(groupId, SETUP_CHANGE, change, deadline);
    return outcome;
  });

/** A member's change to anything but one match. Gives the scorebook after it, unless `DELETED`. */
export async function changeGroup(access, change) {
  const { groupId } = access;
  const outcome = await changeGroupWithoutRoleCheck(groupId, asCaller(access, change));
  if (outcome === DELETED) return evictScorebook(groupId);
  const scorebook = await latestScorebook(groupId);
  access.onWrite?.(scorebook.group);
  return scorebook;
}

/**
 * Adds one `Model` record with `create(write)`, unless the group has seen its `clientId`. Gives
 * `{ scorebook, record, created }`.
 */
export async function createInGroup(access, Model, clientId, create) {
  let outcome;
  const scorebook = await changeGroup(access, async (write) => {
    const key = { groupId: access.groupId, clientId };
    outcome = await createOnce(Model, key, write.session, () => create(write));
    return outcome.created ? outcome : UNCHANGED;
  });
  return { scorebook, ...outcome };
}

/** A member's change to one match, which `change` returns. Gives it with the scorebook after it. */
export const changeMatch = (access, change) =>
  withWriteLock(access.groupId, async (deadline) => {
    const { scorebook: before, outcome } = await lockedChange(
      access.groupId,
      MATCH_CHANGE,
      asCaller(access, change),
      deadline,
    );
    const match = outcome === UNCHANGED ? undefined : outcome;
    const scorebook = match ? scorebookAfter(before, match) : before;
    access.onWrite?.(scorebook.group);
    return { scorebook, match };
  });

/** Tells these groups' readers that something in their setup, such as a name, has changed. */
export const markSetupChanged = (groupIds, session) =>
  Group.updateMany({ _id: { $in: groupIds } }, { $inc: SETUP_CHANGE }, { session });
