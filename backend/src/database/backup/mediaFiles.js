import { constants } from 'node:fs';
import { copyFile, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { listFiles } from './archive.js';

/** Copies the files of one folder into another, but for those named in `skip`. */
export async function copyMedia(from, to, skip = []) {
  const skipped = new Set(skip);
  for (const name of (await listFiles(from)).filter((name) => !skipped.has(name))) {
    const target = path.join(to, name);
    await mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
    await copyFile(path.join(from, name), target, constants.COPYFILE_FICLONE).catch((error) => {
      // Its owner deleted it a moment ago.
      if (error.code !== 'ENOENT') throw error;
    });
  }
}

export async function removeMediaExcept(dir, keep) {
  const kept = new Set(keep);
  for (const name of await listFiles(dir)) if (!kept.has(name)) await rm(path.join(dir, name));
}
