// Run scripts/makeBackupFixture.js for each release, and never change an earlier one's files.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import pick from 'lodash/pick.js';
import { SAMPLE_LOGINS } from '../../../scripts/demo/sampleGroup.js';
import { signIn } from '../../../scripts/lib/players.js';
import { release } from '../../src/config/folders.js';
import { figuresOf, FIXTURES } from './fixtures.js';
import { temporaryFolders } from './folders.js';
import { serverProcesses } from './processes.js';

const newFolder = temporaryFolders();
const { start, run } = serverProcesses();

const releases = readdirSync(FIXTURES)
  .filter((name) => name.endsWith('.json'))
  .map((name) => path.basename(name, '.json'));

test('this release has a backup among the fixtures', () => {
  expect(releases).toContain(release);
});

test.each(releases)('the backup of release %s opens with the same ratings', async (name) => {
  const env = { DATA_DIR: newFolder() };
  const fixture = path.join(FIXTURES, name);
  expect(await run(env, 'restore', `${fixture}.tar.gz`)).toMatchObject({ code: 0 });

  const server = await start(env);
  const stored = JSON.parse(readFileSync(`${fixture}.json`, 'utf8'));
  const figures = await figuresOf(server, await signIn(server, SAMPLE_LOGINS.admin), stored.day);
  // A release stored only the figures that it had.
  expect(pick(figures, Object.keys(stored))).toEqual(stored);
});
