import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { jest } from '@jest/globals';
import * as tar from 'tar';
import { signIn, signUp } from '../../../scripts/lib/players.js';
import { plainClient } from '../../src/database/client.js';
import { markRestoreBegun } from '../../src/database/occupancy.js';
import { emptyDatabaseUri } from '../setup/harness.js';
import { FIXTURES } from './fixtures.js';
import { temporaryFolders } from './folders.js';
import { expectStartupError, serverProcesses } from './processes.js';

jest.setTimeout(180_000);
const newFolder = temporaryFolders();
const { start, run } = serverProcesses();

const BACKUP = path.join(FIXTURES, '0.1.0.tar.gz');

function fileOf(content) {
  const file = path.join(newFolder(), 'backup.tar.gz');
  writeFileSync(file, content);
  return file;
}

/** A well-formed archive whose manifest, or list of matches, has been changed. */
function altered({ manifest: changes, repeatMatches, fixChecksum }) {
  const [cwd, file] = [newFolder(), fileOf('')];
  tar.extract({ file: BACKUP, cwd, sync: true });
  const manifest = { ...JSON.parse(readFileSync(`${cwd}/manifest.json`, 'utf8')), ...changes };
  const name = 'database/matches.jsonl';
  const matches = readFileSync(`${cwd}/${name}`, 'utf8').repeat(repeatMatches ? 2 : 1);
  if (fixChecksum) manifest.files[name] = createHash('sha256').update(matches).digest('hex');
  writeFileSync(`${cwd}/${name}`, matches);
  writeFileSync(`${cwd}/manifest.json`, JSON.stringify(manifest));
  tar.create({ file, cwd, gzip: true, sync: true }, ['.']);
  return file;
}

async function folderWithZed() {
  const env = { DATA_DIR: newFolder() };
  const server = await start(env);
  await signUp(server, 'Zed');
  return { env, server };
}

async function hasZed(env) {
  const server = await start(env);
  const player = await signIn(server, 'zed@example.org');
  const { displayName } = await player.get('/me');
  await server.stop();
  return displayName === 'Zed';
}

const sharedDatabase = () => ({ DATA_DIR: newFolder(), MONGODB_URI: emptyDatabaseUri() });

test('every refused or failed restore leaves the data as it was', async () => {
  const { env, server } = await folderWithZed();
  const forced = (file) => run(env, 'restore', file, '--force');
  expectStartupError(await forced(BACKUP), /A server is running/);
  await server.stop();

  const whole = readFileSync(BACKUP);
  expectStartupError(await run(env, 'restore', BACKUP), /Add --force/);
  expectStartupError(await forced(`${BACKUP}.missing`), /no backup file/);
  expectStartupError(await forced(fileOf('')), /damaged or is not a backup/);
  expectStartupError(await forced(fileOf(whole.subarray(0, whole.length / 2))), /damaged/);
  expectStartupError(await forced(altered({ repeatMatches: true })), /damaged/);
  expectStartupError(await forced(altered({ manifest: { format: 99 } })), /newer release/);
  expectStartupError(await forced(altered({ manifest: { release: '99.0.0' } })), /newer release/);
  expectStartupError(await forced(altered({ repeatMatches: true, fixChecksum: true })), /failed/);

  expect(await hasZed(env)).toBe(true);
});

test('--force replaces the data, and the copy that it saves brings it back', async () => {
  const { env, server } = await folderWithZed();
  await server.stop();

  const { output } = await run(env, 'restore', BACKUP, '--force');
  expect(await hasZed(env)).toBe(false);

  await run(env, 'restore', output.match(/is saved in (.*)/)[1], '--force');
  expect(await hasZed(env)).toBe(true);
});

test('with MONGODB_URI a running server is noticed, and an unused database needs no --force', async () => {
  const env = sharedDatabase();
  const server = await start(env);
  expectStartupError(await run(env, 'restore', BACKUP), /A server is using this database/);

  await server.stop();
  expect(await run(env, 'restore', BACKUP)).toMatchObject({ code: 0 });
});

test('no server starts on a restore that was cut off, until it is run again', async () => {
  const env = sharedDatabase();
  const client = await plainClient(env.MONGODB_URI);
  await markRestoreBegun(client.db()).finally(() => client.close());
  expectStartupError(await run(env), /A restore has not finished/);

  await run(env, 'restore', BACKUP, '--force');
  expect(await (await start(env)).stop()).toMatchObject({ code: 0 });
});
