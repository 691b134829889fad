import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../config/operatorError.js';
import { readRunRecord } from './runRecord.js';

const STALE_MS = 4000;
const PATIENCE_MS = 30_000;

const lockOptions = (dataDir) => ({
  lockfilePath: path.join(dataDir, 'running.lock'),
  stale: STALE_MS,
  update: 1000,
});

function isAlive(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

export const isHeldBy = async (dataDir, ownerPid) =>
  Boolean(ownerPid) && (await lockfile.check(dataDir, lockOptions(dataDir)));

/** Waits for a database that is on its way out, but not for one whose server is alive. */
export async function lockFolder(dataDir, ownerPid) {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    try {
      return await lockfile.lock(dataDir, lockOptions(dataDir));
    } catch (error) {
      if (error.code !== 'ELOCKED') throw error;
    }
    // A restarted container gives the new server the old one's id.
    const holder = readRunRecord(dataDir).ownerPid;
    if (holder && holder !== ownerPid && isAlive(holder)) break;
    await pause(100);
  }
  throw new OperatorError(
    `Another server is already using the data folder ${dataDir}. Stop it first, or set DATA_DIR to a different folder.`,
  );
}
