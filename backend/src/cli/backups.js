import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../config/operatorError.js';
import { readStorageSettings } from '../config/settings.js';
import { liveNames } from '../database/backup/collections.js';
import { createBackup, datedBackupName } from '../database/backup/create.js';
import { restoreBackup } from '../database/backup/restore.js';
import { plainClient } from '../database/client.js';
import { runningEmbeddedUri, startEmbeddedDatabase } from '../database/embedded.js';
import { databaseDir } from '../database/mongodProcess.js';
import { refuseRunningServers, refuseUnfinishedRestore } from '../database/occupancy.js';

const entryAt = (file) => statSync(file, { throwIfNoEntry: false });

/** Uses the database at `uri`, or with none starts the embedded one for the length of the job. */
async function withDatabase(storage, uri, job) {
  const embedded = uri ? undefined : await startEmbeddedDatabase(storage);
  let client;
  try {
    client = await plainClient(uri ?? embedded.uri);
    return await job(client.db());
  } finally {
    await client?.close();
    await embedded?.stop();
  }
}

function summary({ collections, files }) {
  const records = collections.reduce((sum, { documents }) => sum + documents, 0);
  const media = Object.keys(files).filter((name) => name.startsWith('media/')).length;
  return `records: ${records}, photos and videos: ${media}`;
}

/** A full disk or a refused folder is the operator's to put right. */
const failure = (job) => (error) => {
  throw error instanceof OperatorError
    ? error
    : new OperatorError(`The ${job} failed: ${error.message}`);
};

async function writeBackup(destination) {
  const storage = readStorageSettings(process.env);
  const noData = new OperatorError('There is no data to back up. Check DATA_DIR and MONGODB_URI.');
  if (!storage.mongodbUri && !existsSync(databaseDir(storage.dataDir))) throw noData;

  const isFolder = /[/\\]$/.test(destination) || entryAt(destination)?.isDirectory();
  const file = path.resolve(destination, isFolder ? datedBackupName() : '');
  const uri = storage.mongodbUri ?? (await runningEmbeddedUri(storage.dataDir));
  const manifest = await withDatabase(storage, uri, async (db) => {
    await refuseUnfinishedRestore(db);
    if ((await liveNames(db)).length === 0) throw noData;
    return createBackup({ db, mediaDir: storage.mediaDir, file });
  });
  console.log(`Backed up to ${file} (${summary(manifest)}).`);
}

async function loadBackup(file, force) {
  const storage = readStorageSettings(process.env);
  if (!entryAt(file)?.isFile()) throw new OperatorError(`There is no backup file at ${file}.`);
  if (!storage.mongodbUri && (await runningEmbeddedUri(storage.dataDir))) {
    throw new OperatorError(`A server is running on ${storage.dataDir}. Stop it, then restore.`);
  }
  const onCopySaved = (copy) => console.log(`The data being replaced is saved in ${copy}`);
  const manifest = await withDatabase(storage, storage.mongodbUri, async (db) => {
    if (storage.mongodbUri) await refuseRunningServers(db);
    return restoreBackup({ ...storage, db }, { file, force, onCopySaved });
  });
  console.log(`Restored the backup of ${manifest.createdAt} (${summary(manifest)}).`);
}

export const backUp = (destination = '.') => writeBackup(destination).catch(failure('backup'));

export const restore = (file, { force }) =>
  loadBackup(path.resolve(file), force).catch(failure('restore'));
