// Keeps servers and restores apart. A restore rewinds the revisions that a server's cache relies on.
import { randomUUID } from 'node:crypto';
import { OperatorError } from '../config/operatorError.js';
import { plainClient } from './client.js';

export const OCCUPANCY = 'occupancy';

const RESTORE = { _id: 'restore' };
const BEAT_MS = 5000;

const occupancy = (db) => db.collection(OCCUPANCY);

export const markRestoreBegun = (db) =>
  occupancy(db).updateOne(RESTORE, { $currentDate: { begunAt: true } }, { upsert: true });

export const markRestoreDone = (db) => occupancy(db).deleteOne(RESTORE);

export async function refuseUnfinishedRestore(db) {
  if (!(await occupancy(db).findOne(RESTORE))) return;
  throw new OperatorError(
    'A restore has not finished, so the data is incomplete. Run the restore again, with --force.',
  );
}

export async function refuseRunningServers(db) {
  const recent = { $expr: { $gt: ['$seenAt', { $subtract: ['$$NOW', 3 * BEAT_MS] }] } };
  if (!(await occupancy(db).findOne(recent))) return;
  throw new OperatorError('A server is using this database. Stop every server, then restore.');
}

/** Records that a server is using the database, until the returned function is called. */
export async function occupyDatabase(uri) {
  const client = await plainClient(uri);
  const servers = occupancy(client.db());
  const self = { _id: randomUUID() };
  const beat = () => servers.updateOne(self, { $currentDate: { seenAt: true } }, { upsert: true });
  try {
    await refuseUnfinishedRestore(client.db());
    await beat();
  } catch (error) {
    await client.close();
    throw error;
  }
  // While the database is away these fail, and the record runs out by itself.
  const timer = setInterval(() => beat().catch(() => {}), BEAT_MS);
  return async () => {
    clearInterval(timer);
    await servers.deleteOne(self, { timeoutMS: 1000 }).catch(() => {});
    await client.close();
  };
}
