import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { jest } from '@jest/globals';
import { groupOfFour, ratingsByName, signIn } from '../../../scripts/lib/players.js';
import { temporaryFolders } from './folders.js';
import { allMatches, keepSaving } from './play.js';
import { expectStartupError, serverProcesses } from './processes.js';

jest.setTimeout(120_000);
const newFolder = temporaryFolders();
const { start, run } = serverProcesses();

test('a backup taken during play restores into an empty folder with the same ratings', async () => {
  const [live, empty] = [{ DATA_DIR: newFolder() }, { DATA_DIR: newFolder() }];
  const file = path.join(newFolder(), 'club.tar.gz');
  const server = await groupOfFour(await start(live));
  mkdirSync(path.join(live.DATA_DIR, 'media', 'clips'), { recursive: true });
  writeFileSync(path.join(live.DATA_DIR, 'media', 'clips', 'serve.mp4'), 'a serve');

  const saves = keepSaving(server);
  await saves.afterMore(20);
  const savedBefore = saves.acknowledged.length;
  const backup = await run(live, 'backup', file);
  await saves.stop();
  expect(backup).toMatchObject({ code: 0 });
  expect(saves.failures).toEqual([]);
  expect(statSync(file).mode & 0o777).toBe(0o600);

  expect(await run(empty, 'restore', file)).toMatchObject({ code: 0 });
  const player = await signIn(await start(empty), server.admin.email);
  const restored = await allMatches(player, server.group);

  // The restored matches are the live group's earliest, with no gaps and the same changes.
  expect(restored.length).toBeGreaterThanOrEqual(savedBefore);
  expect(restored).toEqual((await allMatches(server.admin, server.group)).slice(-restored.length));
  expect(Object.values(await ratingsByName(player, server.group)).sort()).toEqual(
    restored[0].ratingChanges.map(({ after }) => after).sort(),
  );

  // Each save raises the group's revision, so a backup torn between collections would differ.
  const { revision } = await player.get(server.group);
  const liveGroup = await server.admin.get(server.group);
  expect(liveGroup.revision - revision).toBe(saves.acknowledged.length - restored.length);
  expect(readFileSync(path.join(empty.DATA_DIR, 'media/clips/serve.mp4'), 'utf8')).toBe('a serve');
});

test('a stopped server is backed up under a dated name, and never over a file', async () => {
  const env = { DATA_DIR: newFolder() };
  const folder = newFolder();
  await (await start(env)).stop();

  expect(await run(env, 'backup', folder)).toMatchObject({ code: 0 });
  expect(readdirSync(folder)).toEqual([expect.stringMatching(/^doubles-backup-20.*\.tar\.gz$/)]);
  expectStartupError(await run(env, 'backup', path.join(folder, readdirSync(folder)[0])), /exists/);
});

test('a mistyped data folder gives no empty backup', async () => {
  const DATA_DIR = path.join(newFolder(), 'mistyped');

  expectStartupError(await run({ DATA_DIR }, 'backup', newFolder()), /no data to back up/);
  expect(existsSync(DATA_DIR)).toBe(false);
});
