import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import mongoose from 'mongoose';
import { OCCUPANCY } from '../occupancy.js';

const { EJSON } = mongoose.mongo.BSON;
const CANONICAL = { relaxed: false };
const BATCH = 1000;
// A restore loads under this prefix, and swaps only when all of it is in.
const STAGED = 'restoring.';

const fileOf = (dir, name) => path.join(dir, `${encodeURIComponent(name)}.jsonl`);

const allNames = async (db) =>
  (await db.listCollections({ type: 'collection' }, { nameOnly: true }).toArray())
    .map(({ name }) => name)
    .sort();

export const liveNames = async (db) =>
  (await allNames(db)).filter(
    (name) => name !== OCCUPANCY && !name.startsWith('system.') && !name.startsWith(STAGED),
  );

async function dumpOne(collection, dir, session) {
  const name = collection.collectionName;
  let documents = 0;
  async function* lines() {
    for await (const document of collection.find({}, { session, promoteValues: false })) {
      documents += 1;
      yield `${EJSON.stringify(document, CANONICAL)}\n`;
    }
  }
  await pipeline(lines, createWriteStream(fileOf(dir, name)));
  const indexes = (await collection.indexes()).filter((index) => index.name !== '_id_');
  return { name, documents, indexes: EJSON.serialize(indexes) };
}

/** Writes every collection as it stood at one instant, whatever is saved meanwhile. */
export async function dumpCollections(db, dir) {
  await mkdir(dir, { recursive: true });
  const dumped = [];
  await db.client.withSession({ snapshot: true }, async (session) => {
    for (const name of await liveNames(db)) {
      dumped.push(await dumpOne(db.collection(name), dir, session));
    }
  });
  return dumped;
}

async function stageOne(db, dir, { name, indexes }) {
  const collection = await db.createCollection(STAGED + name);
  const batch = [];
  for await (const line of createInterface({ input: createReadStream(fileOf(dir, name)) })) {
    batch.push(EJSON.parse(line, CANONICAL));
    if (batch.length === BATCH) await collection.insertMany(batch.splice(0));
  }
  if (batch.length > 0) await collection.insertMany(batch);
  if (indexes.length > 0) {
    await db.command({ createIndexes: STAGED + name, indexes: EJSON.deserialize(indexes) });
  }
}

export const stagedCollection = (db, name) => db.collection(STAGED + name);

export async function dropStaged(db) {
  for (const name of await allNames(db)) if (name.startsWith(STAGED)) await db.dropCollection(name);
}

export async function stageCollections(db, dir, collections) {
  await dropStaged(db);
  for (const collection of collections) await stageOne(db, dir, collection);
}

export async function swapInStaged(db, collections) {
  for (const name of await liveNames(db)) await db.dropCollection(name);
  for (const { name } of collections) await db.renameCollection(STAGED + name, name);
}
