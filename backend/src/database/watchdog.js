// Owns mongod and the data folder's lock, in a process of its own. Its channel to the server
// closes however the server ends, kill -9 included, and then it stops mongod.
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import getPort from 'get-port';
import { lockFolder } from './folderLock.js';
import { spawnMongod } from './mongodProcess.js';
import { readRunRecord, writeRunRecord } from './runRecord.js';

const PORT_TAKEN = 48;
const FOLDER_TAKEN = 100;
const START_ATTEMPTS = 20;
const RETRY_MS = 500;

const options = JSON.parse(process.argv[2]);
const { dataDir, ownerPid } = options;
let mongod;
let port;

// Below the range that systems lend to outgoing connections, so it stays free across a restart.
const freePort = (wanted) =>
  getPort({ host: '127.0.0.1', port: [wanted, randomInt(20_000, 32_000)].filter(Boolean) });

function launch() {
  mongod = spawnMongod({ ...options, port });
  writeRunRecord(dataDir, { port, ownerPid, mongodPid: mongod.child.pid });
  return mongod.listening;
}

/** A watchdog that was itself killed leaves its mongod behind, still holding the files. */
function stopOrphan(pid) {
  try {
    process.kill(pid);
  } catch {
    // It has gone already.
  }
}

async function firstLaunch() {
  const previous = readRunRecord(dataDir);
  port = await freePort(previous.port);
  for (let attempt = 1; process.connected && !(await launch()); attempt += 1) {
    const { code, reason } = await mongod.ended;
    const orphaned = code === FOLDER_TAKEN && previous.mongodPid && /DBPathInUse/.test(reason);
    if (attempt === START_ATTEMPTS || !(orphaned || code === PORT_TAKEN)) {
      throw new Error(`The database in ${dataDir} did not start: ${reason}`);
    }
    if (orphaned) stopOrphan(previous.mongodPid);
    else port = await freePort();
    await pause(RETRY_MS);
  }
}

async function keepRunning() {
  for (let delay = RETRY_MS; process.connected;) {
    const { reason } = await mongod.ended;
    if (process.connected) await pause(delay);
    if (!process.connected) return;
    console.error(`The database stopped (${reason}). Starting it again.`);
    delay = (await launch()) ? RETRY_MS : Math.min(delay * 2, 10_000);
  }
}

async function watch() {
  const release = await lockFolder(dataDir, ownerPid);
  const stop = () => {
    mongod?.child.kill();
    if (existsSync(dataDir)) writeRunRecord(dataDir, { port });
  };
  process.once('disconnect', stop);
  try {
    await firstLaunch();
    if (process.connected) process.send({ port });
    await keepRunning();
  } finally {
    process.off('disconnect', stop);
    await mongod?.ended;
    await release();
  }
}

// A service manager signals every process at once, but the database must outlast the server.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => {});
process.on('exit', () => mongod?.child.kill());

await watch().catch(async (error) => {
  if (!process.connected) return;
  process.send({ fault: error.message });
  await once(process, 'disconnect');
});
