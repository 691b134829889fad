import mongoose from 'mongoose';
import { migrate } from '../migrations/index.js';
import { isDatabaseOutage } from '../utils/outage.js';
import { unavailable } from '../utils/HttpError.js';

const TRANSACTION_MS = 6000;

// Majority both ways: what has been acknowledged or cached is never rolled back by a failover.
const MAJORITY = { readConcernLevel: 'majority', w: 'majority', readPreference: 'primary' };

const SHORT_TIMEOUTS = {
  serverSelectionTimeoutMS: 2000,
  connectTimeoutMS: 3000,
  socketTimeoutMS: 5000,
  waitQueueTimeoutMS: 5000,
  heartbeatFrequencyMS: 2000,
};

export async function openDatabase(uri) {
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
  await mongoose.connect(uri, { ...MAJORITY, ...SHORT_TIMEOUTS });
}

export const closeDatabase = () => mongoose.disconnect();

export const pingDatabase = () => mongoose.connection.db.command({ ping: 1 });

/** Runs `work(session)` in a transaction, and again if it collides with another. */
export function inTransaction(work, timeoutMS = TRANSACTION_MS) {
  // The driver would keep retrying through an outage, while the caller waits for an answer.
  const attempt = (session) =>
    work(session).catch((error) => {
      throw isDatabaseOutage(error) ? unavailable() : error;
    });
  return mongoose.connection
    .getClient()
    .withSession((session) => session.withTransaction(attempt, { timeoutMS }));
}
