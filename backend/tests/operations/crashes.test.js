import { execFileSync } from 'node:child_process';
import { jest } from '@jest/globals';
import { release } from '../../src/config/folders.js';
import { groupOfFour, ratingsByName } from '../../../scripts/lib/players.js';
import { readRunRecord } from '../../src/database/runRecord.js';
import { verdictOf } from '../setup/harness.js';
import { apiCaller } from '../../../scripts/lib/apiCaller.js';
import { temporaryFolders } from './folders.js';
import { keepSaving, storedClientIds } from './play.js';
import { serverProcesses, until } from './processes.js';

jest.setTimeout(120_000);
const newFolder = temporaryFolders();
const { start } = serverProcesses();

const parentOf = (pid) => Number(execFileSync('ps', ['-o', 'ppid=', '-p', String(pid)]));

let env, server, scene, saves;
beforeEach(async () => {
  env = { DATA_DIR: newFolder() };
  server = await start(env);
  scene = await groupOfFour(server);
  saves = keepSaving(scene);
  await saves.afterMore(20);
});
afterEach(() => saves.stop());

const mongodPid = () => readRunRecord(env.DATA_DIR).mongodPid;

/** Resends the unanswered saves, as a phone does. Each match must then be there exactly once. */
async function expectNothingLost({ url }) {
  const player = apiCaller(url, scene.admin.token);
  const resent = saves.failures.map(({ match }) => match);
  for (const match of resent) await player.post(`${scene.group}/matches`, match);

  const expected = [...saves.acknowledged, ...resent.map(({ clientId }) => clientId)];
  expect(await storedClientIds(player, scene.group)).toEqual(expected.sort());
}

test('kill -9 of the server during saves loses nothing, and it restarts at once', async () => {
  process.kill(server.pid, 'SIGKILL');
  await saves.stop();

  await expectNothingLost(await start(env));
});

test('kill -9 of every process at once, as in a power cut, loses nothing', async () => {
  const pids = [parentOf(mongodPid()), mongodPid(), server.pid];
  for (const pid of pids) process.kill(pid, 'SIGKILL');
  await saves.stop();

  await expectNothingLost(await start(env));
});

test('a database left behind by a killed watchdog is cleared up by the next start', async () => {
  process.kill(parentOf(mongodPid()), 'SIGKILL');
  await server.waitFor(/The database was stopped from outside/);
  await saves.stop();

  await expectNothingLost(await start(env));
});

test('kill -9 of the database during saves loses nothing, and saves go on', async () => {
  process.kill(mongodPid(), 'SIGKILL');
  await server.waitFor(/Starting it again/);
  await saves.afterMore(20);
  await saves.stop();

  expect(saves.failures.filter(({ status }) => status !== 503)).toEqual([]);
  await expectNothingLost(server);

  const cached = await ratingsByName(scene.admin, scene.group);
  await server.stop();
  const { url } = await start(env);
  expect(await ratingsByName(apiCaller(url, scene.admin.token), scene.group)).toEqual(cached);
});

test('while the database is away requests get 503, and they recover with no restart', async () => {
  // A paused watchdog cannot bring the database back.
  const watchdog = parentOf(mongodPid());
  process.kill(watchdog, 'SIGSTOP');
  try {
    process.kill(mongodPid(), 'SIGKILL');
    await until(() => saves.failures.length > 0);
    for (const route of ['/health', `${scene.group}/standings`]) {
      expect(await verdictOf(scene.admin.attempt.get(route))).toBe('503 UNAVAILABLE');
    }
  } finally {
    process.kill(watchdog, 'SIGCONT');
  }
  await saves.afterMore(20);
  await saves.stop();

  expect(await scene.admin.get('/health')).toEqual({ status: 'ok', release });
  expect(saves.failures.filter(({ status }) => status !== 503)).toEqual([]);
  await expectNothingLost(server);
});
