import { fork } from 'node:child_process';
import { chmodSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { exitWithError, OperatorError } from '../config/operatorError.js';
import { secretFile, storedSecret } from '../config/secrets.js';
import { findMongod } from './findMongod.js';
import { isHeldBy } from './folderLock.js';
import { embeddedUri, prepareReplicaSet } from './replicaSet.js';
import { readRunRecord } from './runRecord.js';

const WATCHDOG = fileURLToPath(new URL('./watchdog.js', import.meta.url));

async function startWatchdog(options) {
  // Detached, so that Ctrl-C reaches the server alone and saves in progress can finish.
  const child = fork(WATCHDOG, [JSON.stringify({ ...options, ownerPid: process.pid })], {
    detached: true,
    windowsHide: true,
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const ended = new Promise((resolve) => child.once('exit', resolve));
  const stop = async () => {
    if (child.connected) child.disconnect();
    await ended;
  };
  const { port, fault } = await Promise.race([
    new Promise((resolve) => child.once('message', resolve)),
    ended.then(() => ({ fault: 'The database stopped while it was starting.' })),
  ]);
  if (!fault) return { port, ended, stop };
  await stop();
  throw new OperatorError(fault);
}

/** Runs a one-node MongoDB replica set in the data folder, for as long as this process lives. */
export async function startEmbeddedDatabase({ dataDir, mongodBin }) {
  const program = await findMongod(mongodBin);
  const key = storedSecret(dataDir, 'database-key');
  const password = storedSecret(dataDir, 'database-password');
  const keyFile = secretFile(dataDir, 'database-key');
  // mongod refuses a key that others can read, as it may be after the folder was copied.
  chmodSync(keyFile, 0o600);

  const watchdog = await startWatchdog({ program, dataDir, keyFile });
  const { port } = watchdog;
  let stopping = false;
  watchdog.ended.then(() => {
    // Nothing guards the folder now. The next start clears up whatever was left.
    if (!stopping) exitWithError(new OperatorError('The database was stopped from outside.'));
  });
  const stop = () => {
    stopping = true;
    return watchdog.stop();
  };

  try {
    await prepareReplicaSet({ port, key, password });
  } catch (error) {
    await stop();
    throw error;
  }
  return { uri: embeddedUri({ port, password }), stop };
}

/** The address of the embedded database that a server has running in this folder, if any. */
export async function runningEmbeddedUri(dataDir) {
  const { port, ownerPid } = readRunRecord(dataDir);
  if (!(await isHeldBy(dataDir, ownerPid))) return undefined;
  return embeddedUri({ port, password: storedSecret(dataDir, 'database-password') });
}
