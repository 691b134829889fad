import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../config/operatorError.js';
import { databasePart, listFiles, mediaPart, packArchive } from './archive.js';
import { dumpCollections } from './collections.js';
import { copyMedia } from './mediaFiles.js';

export const datedBackupName = () =>
  `doubles-backup-${new Date().toISOString().replace(/[:.]/g, '-')}.tar.gz`;

async function gather(db, mediaDir, dir) {
  // Media is copied on both sides of the snapshot: first to keep what is deleted just after
  // it, then to add what was uploaded just before it.
  await copyMedia(mediaDir, mediaPart(dir));
  const collections = await dumpCollections(db, databasePart(dir));
  await copyMedia(mediaDir, mediaPart(dir), await listFiles(mediaPart(dir)));
  return collections;
}

/** The file appears only once it is whole. */
export async function createBackup({ db, mediaDir, file }) {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  await mkdir(path.dirname(file), { recursive: true });
  const workDir = await mkdtemp(path.join(path.dirname(file), '.doubles-backup-'));
  const [contents, unfinished] = [path.join(workDir, 'contents'), path.join(workDir, 'archive')];
  try {
    const manifest = await packArchive(contents, unfinished, await gather(db, mediaDir, contents));
    await rename(unfinished, file);
    return manifest;
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
}
