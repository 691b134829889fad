import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { apiCaller } from '../../../scripts/lib/apiCaller.js';
import { groupOfFour, newMatch } from '../../../scripts/lib/players.js';
import { plainClient } from '../../src/database/client.js';
import { emptyDatabaseUri, verdictOf } from '../setup/harness.js';
import { temporaryFolders } from './folders.js';
import { keepSaving, storedClientIds } from './play.js';
import { serverProcesses, until } from './processes.js';

jest.setTimeout(180_000);
const newFolder = temporaryFolders();
const { start } = serverProcesses();

let root, env;
beforeEach(async () => {
  const uri = new URL(emptyDatabaseUri());
  root = await plainClient(uri.href);
  // As on a hosted replica set, the servers' user may only read and write its own database.
  Object.assign(uri, { username: randomUUID(), password: randomUUID() });
  const roles = [{ role: 'readWrite', db: root.db().databaseName }];
  await root.db('admin').command({ createUser: uri.username, pwd: uri.password, roles });
  env = { DATA_DIR: newFolder(), MONGODB_URI: uri.href };
});
afterEach(() => root.close());

async function isLocked() {
  const session = root.startSession();
  session.startTransaction();
  const write = root
    .db()
    .collection('groups')
    .updateOne({}, { $inc: { probe: 1 } }, { session });
  const conflict = await write.catch((error) => error.codeName);
  await session.endSession();
  return conflict === 'WriteConflict';
}

test('when a server is killed while it holds a group, the other frees it and saves go on', async () => {
  const doomed = await start(env);
  const survivor = await start(env);
  const scene = await groupOfFour(doomed);
  const saves = keepSaving(scene);
  await until(async () => {
    await saves.afterMore(2);
    process.kill(doomed.pid, 'SIGSTOP');
    // The second look is for a commit that was already on its way.
    const isHeld = (await isLocked()) && !(await sleep(500)) && (await isLocked());
    process.kill(doomed.pid, isHeld ? 'SIGKILL' : 'SIGCONT');
    return isHeld;
  });
  await saves.stop();

  const player = apiCaller(survivor.url, scene.admin.token);
  const resent = saves.failures.map(({ match }) => match);
  for (const match of resent) {
    await until(async () => (await player.attempt.post(`${scene.group}/matches`, match)).data);
  }
  await survivor.waitFor(/Ended the transactions of a server that has gone/);
  const expected = [...saves.acknowledged, ...resent.map(({ clientId }) => clientId)];
  expect(await storedClientIds(player, scene.group)).toEqual(expected.sort());
});

test('saves to a group that stays locked are all answered, with 503', async () => {
  const { admin, players, group } = await groupOfFour(await start(env));
  const save = (player) => verdictOf(player.attempt.post(`${group}/matches`, newMatch(players)));
  const session = root.startSession();
  session.startTransaction();
  await root
    .db()
    .collection('groups')
    .updateOne({}, { $inc: { probe: 1 } }, { session });

  expect(await Promise.all(players.map(save))).toEqual(Array(4).fill('503 UNAVAILABLE'));
  await session.endSession();
  expect(await save(admin)).toBe('201');
});
