import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const recordFile = (dataDir) => path.join(dataDir, 'running.json');

/** The embedded database's last `port`, with `ownerPid` and `mongodPid` while it runs. */
export function readRunRecord(dataDir) {
  try {
    return JSON.parse(readFileSync(recordFile(dataDir), 'utf8'));
  } catch {
    return {};
  }
}

export const writeRunRecord = (dataDir, record) =>
  writeFileSync(recordFile(dataDir), JSON.stringify(record));
