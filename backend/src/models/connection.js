import mongoose from 'mongoose';
import { migrate } from '../migrations/index.js';
import { LONGEST_WAIT_MS } from '../utils/keyedMutex.js';
import { isDatabaseOutage } from '../utils/outage.js';
import { unavailable } from '../utils/HttpError.js';

const WORTH_RETRYING = 'TransientTransactionError';

// Majority both ways: what has been acknowledged or cached is never rolled back by a failover.
const MAJORITY = { readConcernLevel: 'majority', w: 'majority', readPreference: 'primary' };

const SHORT_TIMEOUTS = {
  serverSelectionTimeoutMS: 2000,
  connectTimeoutMS: 3000,
  socketTimeoutMS: 5000,
  waitQueueTimeoutMS: 5000,
  heartbeatFrequencyMS: 2000,
};

/** `serverId` names this server's sessions, so that another can end them if it dies. */
export async function openDatabase(uri, serverId) {
  // Building an index can take a while, so migrations get a connection with no short time-outs.
  const patient = new mongoose.mongo.MongoClient(uri, {
    ...MAJORITY,
    serverSelectionTimeoutMS: 10_000,
  });
  try {
    await migrate((await patient.connect()).db());
  } finally {
    await patient.close();
  }
  await mongoose.connect(uri, { ...MAJORITY, ...SHORT_TIMEOUTS, appName: serverId });
}

export const closeDatabase = () => mongoose.disconnect();

export const pingDatabase = () => mongoose.connection.db.command({ ping: 1 });

/** Runs `work(session)` in a transaction, and again until `deadline` if it collides with another. */
export function inTransaction(work, deadline = performance.now() + LONGEST_WAIT_MS) {
  // The driver ignores `timeoutMS`, and would retry for two minutes while the caller waits.
  const attempt = (session) =>
    work(session).catch((error) => {
      const isLate = error.hasErrorLabel?.(WORTH_RETRYING) && performance.now() > deadline;
      throw isLate || isDatabaseOutage(error) ? unavailable() : error;
    });
  return mongoose.connection.getClient().withSession((session) => session.withTransaction(attempt));
}
