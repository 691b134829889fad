const OUTAGE_NAME =
  /^(Mongo(ose)?ServerSelection|MongoNetwork(Timeout)?|(Mongo)?PoolCleared(OnNetwork)?|MongoPoolClosed|MongoWaitQueueTimeout|MongoOperationTimeout|MongoNotConnected|MongoTopologyClosed|MongoClientClosed|MongoServerClosed|MongoWriteConcern|MongoStalePrimary)Error$/;

// What a server answers while it starts, stops, steps down, runs out of time or ends a session.
const OUTAGE_CODES = new Set([
  6, 7, 50, 64, 89, 91, 134, 189, 262, 9001, 10107, 11600, 11601, 11602, 13435, 13436,
]);

/** Whether an error means that the database is away, as opposed to a fault of ours. */
export const isDatabaseOutage = (error) =>
  OUTAGE_NAME.test(error.name) ||
  (error.name === 'MongoServerError' && OUTAGE_CODES.has(error.code));
