import assert from 'node:assert/strict';
import { readdirSync, readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { groupOfFour, newMatch, ratingsByName, signIn } from '../lib/players.js';
import { rootDir } from '../lib/run.js';
import { launch, withServer } from '../lib/serverProcess.js';

const AFTER_ONE_MATCH = { Ana: 1516, Ben: 1516, Cleo: 1484, Dev: 1484 };

async function checkWebApp(url) {
  const page = await (await fetch(`${url}/join/ABC234`)).text();
  const worker = await (await fetch(`${url}/sw.js`)).text();
  const stored = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, file]) => `/${file}`);
  assert.ok(stored.includes(page.match(/<script src="([^"]+)"/)[1]));
  for (const file of stored) {
    const response = await fetch(url + file);
    await response.arrayBuffer();
    assert.equal(response.status, 200, `${file} is missing from the package`);
  }
}

/** Runs the main job, a backup and a restore, with `dir` standing in for the user's home. */
export async function tryCommand(command, dir) {
  const packageDir = path.resolve(realpathSync(command), '../../../..');
  const packageFiles = () => readdirSync(packageDir, { recursive: true }).sort();
  const installedFiles = packageFiles();
  const dataHome = path.join(dir, 'data-home');
  // Only Linux takes the user's data folder from a variable. Elsewhere the real one is left alone.
  const home = process.platform === 'linux' ? { XDG_DATA_HOME: dataHome } : { DATA_DIR: dataHome };
  const installed = { command: [command], cwd: dir };
  const serving = (env, job) => withServer(env, job, installed);
  const outputOf = async (args, env = home) => {
    const { code, output } = await launch(env, { ...installed, args }).ended;
    assert.equal(code, 0, output);
    return output;
  };

  const { version } = JSON.parse(readFileSync(path.join(rootDir, 'package.json'), 'utf8'));
  assert.equal(await outputOf(['--version']), `${version}\n`);
  assert.match(await outputOf(['--help']), /backup[^]*restore/);

  const { admin, group } = await serving(home, async (server) => {
    await checkWebApp(server.url);
    const club = await groupOfFour(server);
    await club.admin.post(`${club.group}/matches`, newMatch(club.players));
    assert.deepEqual(await ratingsByName(club.players[3], club.group), AFTER_ONE_MATCH);
    await outputOf(['backup', 'club.tar.gz']);
    return club;
  });
  assert.ok(readdirSync(dataHome).length > 0);
  assert.deepEqual(packageFiles(), installedFiles);

  const elsewhere = { DATA_DIR: path.join(dir, 'restored') };
  await outputOf(['restore', 'club.tar.gz'], elsewhere);
  await serving(elsewhere, async (server) => {
    const player = await signIn(server, admin.email);
    assert.deepEqual(await ratingsByName(player, group), AFTER_ONE_MATCH);
  });
}
