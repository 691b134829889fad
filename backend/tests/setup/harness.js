import { randomUUID } from 'node:crypto';
import mongoose from 'mongoose';
import { startTestServer } from '../support/testServer.js';

/** The address of an empty database on the replica set that all test files share. */
export function emptyDatabaseUri() {
  const uri = new URL(process.env.TEST_MONGODB_URI);
  uri.pathname = `/test-${randomUUID()}`;
  return uri.href;
}

/** A server for this test file, on a database of its own, which `server.db` reads directly. */
export function serverForTests(env) {
  const server = {};
  beforeAll(async () => {
    const uri = emptyDatabaseUri();
    server.db = (await mongoose.mongo.MongoClient.connect(uri)).db();
    Object.assign(server, await startTestServer({ MONGODB_URI: uri, ...env }));
  }, 60_000);
  afterAll(async () => {
    await server.stop?.();
    await server.db.dropDatabase();
    await server.db.client.close();
  });
  return server;
}

/** "201" for a success, or "409 LAST_ADMIN" for a refusal. */
export const verdict = ({ status, error }) => (error ? `${status} ${error.code}` : `${status}`);

export const verdictOf = async (attempt) => verdict(await attempt);

/** How many of some attempts ended with each verdict. */
export async function countVerdicts(attempts) {
  const counts = {};
  for (const key of (await Promise.all(attempts)).map(verdict))
    counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Every document of every collection, as text. */
export async function databaseText(db) {
  const collections = (await db.collections()).filter(
    ({ collectionName }) => collectionName !== 'occupancy',
  );
  collections.sort((a, b) => a.collectionName.localeCompare(b.collectionName));
  return JSON.stringify(await Promise.all(collections.map((each) => each.find().toArray())));
}
