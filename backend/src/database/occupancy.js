// Who is using the database. It keeps servers and restores apart, and notices a server that has gone.
import { setTimeout as sleep } from 'node:timers/promises';
import { OperatorError } from '../config/operatorError.js';
import { logBackgroundFault } from '../utils/logger.js';
import { plainClient } from './client.js';
import { endTransactionsOf } from './orphanedTransactions.js';

export const OCCUPANCY = 'occupancy';

const RESTORE = { _id: 'restore' };
const BEAT_MS = 2000;
const GONE_BEFORE = { $subtract: ['$$NOW', 4 * BEAT_MS] };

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
  if (!(await occupancy(db).findOne({ $expr: { $gt: ['$seenAt', GONE_BEFORE] } }))) return;
  throw new OperatorError('A server is using this database. Stop every server, then restore.');
}

async function clearUpAfterGoneServers(client) {
  const gone = { seenAt: { $exists: true }, $expr: { $lte: ['$seenAt', GONE_BEFORE] } };
  const serverIds = (await occupancy(client.db()).find(gone).toArray()).map(({ _id }) => _id);
  if (serverIds.length === 0) return;
  await endTransactionsOf(client, serverIds);
  await occupancy(client.db()).deleteMany({ _id: { $in: serverIds }, ...gone });
}

/** Records that the server `serverId` is using the database, until the returned function is called. */
export async function occupyDatabase(uri, serverId) {
  const client = await plainClient(uri);
  const servers = occupancy(client.db());
  const self = { _id: serverId };
  const beat = () => servers.updateOne(self, { $currentDate: { seenAt: true } }, { upsert: true });
  try {
    await refuseUnfinishedRestore(client.db());
    await beat();
  } catch (error) {
    await client.close();
    throw error;
  }
  const keepWatch = () => beat().then(() => clearUpAfterGoneServers(client));
  const timer = setInterval(() => keepWatch().catch(logBackgroundFault), BEAT_MS);
  return async () => {
    clearInterval(timer);
    await Promise.race([servers.deleteOne(self).catch(() => {}), sleep(1000)]);
    await client.close();
  };
}
