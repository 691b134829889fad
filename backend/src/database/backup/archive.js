// The backup file, as docs/hosting.md describes it. A change to its layout needs a new FORMAT,
// and every earlier one must still open.
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import * as tar from 'tar';
import { release } from '../../config/folders.js';
import { OperatorError } from '../../config/operatorError.js';

const APP = 'doubles-tennis-tracker';
const FORMAT = 1;
const MANIFEST = 'manifest.json';

export const databasePart = (dir) => path.join(dir, 'database');
export const mediaPart = (dir) => path.join(dir, 'media');

/** The files below a folder, as relative paths with forward slashes. */
export async function listFiles(dir, prefix = '') {
  const entries = await readdir(path.join(dir, prefix), { withFileTypes: true }).catch((error) => {
    if (error.code !== 'ENOENT') throw error;
    return [];
  });
  const found = entries.map((entry) =>
    entry.isDirectory() ? listFiles(dir, `${prefix}${entry.name}/`) : prefix + entry.name,
  );
  return (await Promise.all(found)).flat();
}

async function checksums(dir) {
  const sums = {};
  for (const name of (await listFiles(dir)).filter((name) => name !== MANIFEST).sort()) {
    const hash = createHash('sha256');
    await pipeline(createReadStream(path.join(dir, name)), hash);
    sums[name] = hash.digest('hex');
  }
  return sums;
}

export async function packArchive(dir, file, collections) {
  const files = await checksums(dir);
  const manifest = { app: APP, format: FORMAT, release, createdAt: new Date(), collections, files };
  await writeFile(path.join(dir, MANIFEST), JSON.stringify(manifest, null, 2));
  await pipeline(
    // Most of the bytes are video, which harder compression would not shrink.
    tar.create({ cwd: dir, gzip: { level: 1 }, portable: true, strict: true }, await readdir(dir)),
    createWriteStream(file, { mode: 0o600, flush: true }),
  );
  return manifest;
}

const isNewerRelease = (other) => other.localeCompare(release, 'en', { numeric: true }) > 0;

async function extract(file, dir) {
  const filter = (_name, entry) => ['File', 'Directory'].includes(entry.type);
  // The asynchronous form goes on writing after it has reported a fault.
  tar.extract({ file, cwd: dir, sync: true, strict: true, preserveOwner: false, filter });
  return JSON.parse(await readFile(path.join(dir, MANIFEST), 'utf8'));
}

/** Unpacks a backup into an empty folder, and returns its manifest once every file checks out. */
export async function unpackArchive(file, dir) {
  const damaged = new OperatorError(`${file} is damaged or is not a backup. Nothing was changed.`);
  const manifest = await extract(file, dir).catch((error) => {
    throw ['ENOSPC', 'EACCES'].includes(error.code) ? error : damaged;
  });
  if (manifest?.app !== APP) throw damaged;
  if (manifest.format > FORMAT || isNewerRelease(String(manifest.release))) {
    throw new OperatorError(
      `${file} was made by a newer release (${manifest.release}). Upgrade, then restore it. Nothing was changed.`,
    );
  }
  const intact = JSON.stringify(await checksums(dir)) === JSON.stringify(manifest.files);
  if (!intact || !Array.isArray(manifest.collections)) throw damaged;
  return manifest;
}
