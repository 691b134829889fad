// Installs the server outside the checkout, as a club would, and uses the installed command.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { rootDir, runNpm } from '../lib/run.js';
import { afterInstall } from '../lib/task.js';
import { tryCommand } from './tryCommand.js';

const NAME = 'doubles-tennis-tracker';

async function tarball(dir) {
  await runNpm(['pack', '--loglevel=warn', '--pack-destination', dir]);
  return path.join(dir, readdirSync(dir)[0]);
}

/** The last commit, without changes that are not committed. */
function gitUrl() {
  const commit = execFileSync('git', ['rev-parse', 'HEAD'], { cwd: rootDir, encoding: 'utf8' });
  return `git+${pathToFileURL(rootDir)}#${commit.trim()}`;
}

async function install(source, prefix) {
  const flags = ['--prefer-offline', '--no-audit', '--no-fund'];
  await runNpm(['install', '--global', '--prefix', prefix, ...flags, source], { cwd: prefix });
  return path.join(prefix, 'bin', NAME);
}

await afterInstall(async () => {
  for (const [way, sourceIn] of Object.entries({ 'npm pack': tarball, 'a git URL': gitUrl })) {
    const dir = mkdtempSync(path.join(tmpdir(), 'doubles-install-'));
    try {
      await tryCommand(await install(await sourceIn(dir), dir), dir);
      console.log(`Installed from ${way}: the command works.`);
    } finally {
      rmSync(dir, { recursive: true, force: true });
    }
  }
});
