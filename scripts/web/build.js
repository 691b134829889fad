import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import { defaultWebDir } from '../../backend/src/config/folders.js';
import { OperatorError } from '../../backend/src/config/operatorError.js';
import { frontendDir, runExpo, scratchDir } from '../lib/expo.js';
import { rootDir } from '../lib/run.js';
import { contentHash } from './files.js';

const STAMP = '.built-from';
const NOT_SOURCE = /^(\.|dist|node_modules$|tests$|ios$|android$|jest\.)/;

function sourceHash() {
  const app = readdirSync(frontendDir).filter((name) => !NOT_SOURCE.test(name));
  const rest = ['rules/src', 'scripts/web', 'backend/src/web', 'package-lock.json'];
  return contentHash(rootDir, [...app.sort().map((name) => `frontend/${name}`), ...rest]);
}

function isFresh(outDir, hash) {
  const stamp = path.join(outDir, STAMP);
  return existsSync(stamp) && readFileSync(stamp, 'utf8') === hash;
}

function refuseForeignFolder(outDir) {
  const names = existsSync(outDir) ? readdirSync(outDir) : [];
  if (outDir === defaultWebDir || names.length === 0 || names.includes(STAMP)) return;
  throw new OperatorError(`${outDir} holds other files. Build the web app into an empty folder.`);
}

async function buildInto(dir) {
  await runExpo(['export', '--platform', 'web', '--output-dir', dir], {
    env: { NODE_ENV: 'production', DOUBLES_WEB_BUILD: '1' },
  });
  // Loaded late, because workbox would add a second to every start.
  const { addCompressedCopies, addServiceWorker } = await import('./finish.js');
  const { finishPage } = await import('./page.js');
  await finishPage(dir);
  console.error('Adding the offline copy and compressing.');
  await addServiceWorker(dir);
  await addCompressedCopies(dir);
}

/** The stamp is blank until the last file is in place, so a cut-off build never looks fresh. */
async function publish(dir, outDir, hash) {
  await mkdir(outDir, { recursive: true });
  await writeFile(path.join(outDir, STAMP), '');
  for (const name of readdirSync(outDir).filter((name) => name !== STAMP)) {
    await rm(path.join(outDir, name), { recursive: true });
  }
  await cp(dir, outDir, { recursive: true });
  await writeFile(path.join(outDir, STAMP), hash);
}

export async function buildWebIfStale(folder) {
  const outDir = path.resolve(folder || defaultWebDir);
  const hash = sourceHash();
  if (isFresh(outDir, hash)) return;
  refuseForeignFolder(outDir);

  const workDir = path.join(scratchDir, `web-${createHash('sha1').update(outDir).digest('hex')}`);
  await mkdir(scratchDir, { recursive: true });
  const waiting = { retries: 900, factor: 1 };
  const release = await lockfile.lock(workDir, {
    realpath: false,
    stale: 20_000,
    retries: waiting,
  });
  try {
    if (isFresh(outDir, hash)) return;
    console.error('Building the web app. This takes about a minute.');
    await buildInto(workDir);
    await publish(workDir, outDir, hash);
  } finally {
    await rm(workDir, { recursive: true, force: true });
    await release();
  }
}
