import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import { migrate } from '../../src/migrations/index.js';
import { withLease } from '../../src/migrations/lease.js';
import { emptyDatabaseUri, times } from '../setup/harness.js';

let db;
beforeEach(async () => {
  db = (await mongoose.mongo.MongoClient.connect(emptyDatabaseUri())).db();
});
afterEach(async () => {
  await db.dropDatabase();
  await db.client.close();
});

test('servers that start together run each migration once', async () => {
  await Promise.all(times(3, () => migrate(db)));
  const names = (await db.collection('migrations').find().toArray()).map(
    (row) => row.migrationName,
  );
  expect(names[0]).toBe('001-scorebook');
  expect(names).toEqual([...new Set(names)]);
  expect(await db.collection('matches').indexExists('groupId_1_revision_1')).toBe(true);
});

test('a lease has one holder at a time, and a dead holder’s is taken over', async () => {
  await db.collection('leases').insertOne({ _id: 'job', holder: 'gone', expiresAt: new Date(0) });
  const steps = [];
  const work = async () => {
    steps.push('in');
    await sleep(30);
    steps.push('out');
  };
  await Promise.all(times(2, () => withLease(db, 'job', work)));
  expect(steps).toEqual(['in', 'out', 'in', 'out']);
});

test('a database from a newer release is left alone', async () => {
  await db.collection('migrations').insertOne({ migrationName: '999-later' });
  await expect(migrate(db)).rejects.toThrow('newer release');
});
