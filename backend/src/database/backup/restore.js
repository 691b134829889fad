import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../config/operatorError.js';
import { markRestoreBegun, markRestoreDone } from '../occupancy.js';
import { databasePart, listFiles, mediaPart, unpackArchive } from './archive.js';
import { dropStaged, liveNames, stageCollections, swapInStaged } from './collections.js';
import { createBackup, datedBackupName } from './create.js';
import { copyMedia, removeMediaExcept } from './mediaFiles.js';
import { skipUsedRevisions } from './revisions.js';

// What a server writes just by starting, which is nobody's data.
const BOOKKEEPING = ['migrations', 'leases'];

async function holdsData(db, mediaDir) {
  for (const name of await liveNames(db)) {
    if (!BOOKKEEPING.includes(name) && (await db.collection(name).findOne())) return true;
  }
  return (await listFiles(mediaDir)).length > 0;
}

async function saveCopy({ db, dataDir, mediaDir }) {
  const file = path.join(dataDir, 'replaced', datedBackupName());
  await createBackup({ db, mediaDir, file });
  return file;
}

/** The only part that changes live data. No server starts on a swap that was cut short. */
async function swap({ db, mediaDir }, dir, collections) {
  await markRestoreBegun(db);
  await copyMedia(mediaPart(dir), mediaDir);
  await swapInStaged(db, collections);
  await removeMediaExcept(mediaDir, await listFiles(mediaPart(dir)));
  await markRestoreDone(db);
}

/** `onCopySaved` is told where the data that is about to be replaced has been saved. */
export async function restoreBackup(target, { file, force, onCopySaved }) {
  const { db, dataDir, mediaDir } = target;
  const occupied = await holdsData(db, mediaDir);
  if (occupied && !force) {
    throw new OperatorError(
      'There is data here already. Add --force to replace it, or set DATA_DIR to an empty folder.',
    );
  }
  const dir = path.join(dataDir, 'restoring');
  await rm(dir, { recursive: true, force: true });
  await mkdir(dir, { recursive: true, mode: 0o700 });
  try {
    const manifest = await unpackArchive(file, dir);
    await stageCollections(db, databasePart(dir), manifest.collections);
    await skipUsedRevisions(db);
    if (occupied) onCopySaved(await saveCopy(target));
    await swap(target, dir, manifest.collections);
    return manifest;
  } finally {
    await rm(dir, { recursive: true, force: true });
    await dropStaged(db);
  }
}
