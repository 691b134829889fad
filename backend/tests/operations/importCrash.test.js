import { jest } from '@jest/globals';
import mongoose from 'mongoose';
import { apiCaller } from '../../../scripts/lib/apiCaller.js';
import { formGroup, signUp } from '../../../scripts/lib/players.js';
import { emptyDatabaseUri } from '../setup/harness.js';
import { csvOf, importForm, manyRows } from '../support/imports.js';
import { temporaryFolders } from './folders.js';
import { serverProcesses, until } from './processes.js';

jest.setTimeout(180_000);
const newFolder = temporaryFolders();
const { start } = serverProcesses();

// The largest import, which must fit in one transaction.
const COUNT = 20_000;

test('kill -9 half way through an import leaves none of it, and it can be sent again', async () => {
  const env = { DATA_DIR: newFolder(), MONGODB_URI: emptyDatabaseUri() };
  const server = await start(env);
  const admin = await signUp(server, 'Ana');
  const group = await formGroup([admin]);
  const form = importForm(csvOf(manyRows(COUNT)), { clientId: 'only-once' });

  const client = await mongoose.mongo.MongoClient.connect(env.MONGODB_URI);
  try {
    // The statistics count a transaction's writes before it commits.
    const writes = async () => {
      const pipeline = [{ $collStats: { latencyStats: {} } }];
      const { latencyStats } = await client.db().collection('matches').aggregate(pipeline).next();
      return latencyStats.writes.ops;
    };
    const cut = admin.attempt.post(`${group}/imports`, form).catch(() => 'no answer');
    await until(async () => (await writes()) >= 2);
    process.kill(server.pid, 'SIGKILL');
    expect(await cut).toBe('no answer');
  } finally {
    await client.close();
  }

  const again = apiCaller((await start(env)).url, admin.token);
  const state = async () => [
    (await again.get(`${group}/standings`)).matchCount,
    (await again.get(`${group}/players`)).length,
    (await again.get(`${group}/imports`)).length,
  ];
  expect(await state()).toEqual([0, 1, 0]);
  await until(async () => (await again.attempt.post(`${group}/imports`, form)).success);
  expect(await state()).toEqual([COUNT, 61, 1]);
});
