import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { jest } from '@jest/globals';
import { release } from '../../src/config/folders.js';
import { groupOfFour, newMatch, ratingsByName } from '../../../scripts/lib/players.js';
import { plainClient } from '../../src/database/client.js';
import { readRunRecord } from '../../src/database/runRecord.js';
import { apiCaller } from '../../../scripts/lib/apiCaller.js';
import { temporaryFolders } from './folders.js';
import { keepSaving } from './play.js';
import { expectStartupError, serverProcesses } from './processes.js';

jest.setTimeout(120_000);
const newFolder = temporaryFolders();
const { start, run } = serverProcesses();

async function occupyPort(port) {
  const stranger = createServer().listen(port, '127.0.0.1').unref();
  await once(stranger, 'listening');
  return stranger;
}

test('Ctrl-C during saves fails none of them with an error, and leaves nothing running', async () => {
  const DATA_DIR = newFolder();
  const server = await start({ DATA_DIR }, { detached: true });
  const { mongodPid } = readRunRecord(DATA_DIR);
  const saves = keepSaving(await groupOfFour(server));
  await saves.afterMore(10);

  // A terminal signals the whole process group.
  process.kill(-server.pid, 'SIGINT');
  const { code } = await server.ended;
  await saves.stop();

  expect(code).toBe(0);
  expect(saves.failures.filter(({ status }) => status)).toEqual([]);
  expect(() => process.kill(mongodPid, 0)).toThrow('ESRCH');
});

test('stopping only npm stops the server behind it too', async () => {
  const DATA_DIR = newFolder();
  const server = await start({ DATA_DIR }, { command: ['npm', 'run', 'api'] });
  const { mongodPid } = readRunRecord(DATA_DIR);

  await server.stop();
  expect(() => process.kill(mongodPid, 0)).toThrow('ESRCH');
});

test('a restart keeps data and sign-ins, even when the database has lost its port', async () => {
  const DATA_DIR = newFolder();
  const first = await start({ DATA_DIR });
  const { admin, players, group } = await groupOfFour(first);
  await admin.post(`${group}/matches`, newMatch(players));
  await first.stop();

  const stranger = await occupyPort(readRunRecord(DATA_DIR).port);
  const { url } = await start({ DATA_DIR });
  stranger.close();

  const ratings = await ratingsByName(apiCaller(url, admin.token), group);
  expect(ratings).toEqual({ Ana: 1516, Ben: 1516, Cleo: 1484, Dev: 1484 });
});

test('a second server is refused on the same data folder, and runs on another', async () => {
  const DATA_DIR = newFolder();
  const first = await start({ DATA_DIR });

  expectStartupError(await run({ DATA_DIR }), /Another server is already using the data folder/);
  for (const { url } of [first, await start({ DATA_DIR: newFolder() })]) {
    expect(await apiCaller(url).get('/health')).toEqual({ status: 'ok', release });
  }
});

test('the built-in database shows nothing without its password', async () => {
  const DATA_DIR = newFolder();
  await start({ DATA_DIR });
  const { port } = readRunRecord(DATA_DIR);
  const client = await plainClient(`mongodb://127.0.0.1:${port}/doubles?directConnection=true`);

  const outcome = await client.db().collection('users').findOne().catch(String);
  await client.close();
  expect(outcome).toMatch(/requires authentication/);
});

test('a busy port gets a sentence', async () => {
  const stranger = await occupyPort(0);
  const PORT = String(stranger.address().port);

  const outcome = await run({ DATA_DIR: newFolder(), PORT });
  stranger.close();
  expectStartupError(outcome, `Port ${PORT} is already in use.`);
});

/** Dies as mongod does on a processor that lacks its instructions. */
function mongodForAnotherProcessor() {
  const program = path.join(newFolder(), 'mongod');
  writeFileSync(program, '#!/bin/sh\nulimit -c 0\nkill -ILL $$\n', { mode: 0o755 });
  return program;
}

test.each([
  ['too old a processor', { MONGOD_BIN: mongodForAnotherProcessor() }, /needs AVX on x86/],
  ['a missing mongod', { MONGOD_BIN: path.join(newFolder(), 'mongod') }, /MONGOD_BIN must name/],
  ['a program that is not mongod', { MONGOD_BIN: process.execPath }, /MONGOD_BIN must name/],
  ['a malformed database address', { MONGODB_URI: 'mongodb://127.0.0.1:x' }, /Check MONGODB_URI/],
  ['production without its settings', { NODE_ENV: 'production' }, /SMTP.*\nPUBLIC.*\nRATE_LIMITS/],
])('%s gets a sentence', async (_case, env, sentence) => {
  expectStartupError(await run({ DATA_DIR: newFolder(), ...env }), sentence);
});
