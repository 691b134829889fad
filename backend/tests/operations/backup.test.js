import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { jest } from '@jest/globals';
import mongoose from 'mongoose';
import * as tar from 'tar';
import { groupOfFour, newMatch, ratingsByName, signIn } from '../../../scripts/lib/players.js';
import { temporaryFolders } from './folders.js';
import { allMatches, keepSaving } from './play.js';
import { expectStartupError, serverProcesses } from './processes.js';

jest.setTimeout(120_000);
const newFolder = temporaryFolders();
const { start, run } = serverProcesses();

function backedUpGroup(file) {
  const cwd = newFolder();
  tar.extract({ file, cwd, sync: true });
  return mongoose.mongo.BSON.EJSON.parse(readFileSync(`${cwd}/database/groups.jsonl`, 'utf8'));
}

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
  const { revision } = backedUpGroup(file);
  const liveGroup = await server.admin.get(server.group);
  expect(liveGroup.revision - revision).toBe(saves.acknowledged.length - restored.length);
  expect(readFileSync(path.join(empty.DATA_DIR, 'media/clips/serve.mp4'), 'utf8')).toBe('a serve');
});

test('no revision is used again after a restore, on this machine or another', async () => {
  const first = { DATA_DIR: newFolder() };
  const file = path.join(newFolder(), 'club.tar.gz');
  let server = await start(first);
  const { admin, players, group } = await groupOfFour(server);
  await run(first, 'backup', file);
  const revisions = [];
  async function playOn(player) {
    for (let played = 0; played < 2; played += 1) {
      revisions.push((await player.get(group)).revision);
      await player.post(`${group}/matches`, newMatch(players));
    }
    revisions.push((await player.get(group)).revision);
    const { nextCursor } = await player.get(`${group}/matches?limit=1`);
    expect((await player.get(`${group}/matches?cursor=${nextCursor}`)).items).toHaveLength(1);
    await server.stop();
  }
  await playOn(admin);

  for (const env of [first, { DATA_DIR: newFolder() }]) {
    expect(await run(env, 'restore', file, '--force')).toMatchObject({ code: 0 });
    server = await start(env);
    await playOn(await signIn(server, admin.email));
  }
  expect(revisions).toEqual([...new Set(revisions)].sort((a, b) => a - b));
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
