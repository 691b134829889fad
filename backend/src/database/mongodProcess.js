import { spawn } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const REPLICA_SET = 'doubles';

const LISTENING = /"id":23016,/;
const FAULT = /"s":"[EF]"/;

export const databaseDir = (dataDir) => path.join(dataDir, 'database');

const mongodFlags = ({ dataDir, keyFile, port }) => [
  ...['--dbpath', databaseDir(dataDir), '--replSet', REPLICA_SET, '--keyFile', keyFile],
  ...['--bind_ip', '127.0.0.1', '--port', String(port), '--quiet'],
  ...(process.platform === 'win32' ? [] : ['--nounixsocket']),
  // A ceiling. A transaction must fit in a tenth of it, and the largest import is one transaction.
  ...['--oplogSize', '128', '--wiredTigerCacheSizeGB', '1'],
  // Without these two, an empty database takes 200 MB and diagnostics grow to 250 MB more.
  ...['--wiredTigerEngineConfigString', 'log=(file_max=10MB,prealloc=false)'],
  ...['--setParameter', 'diagnosticDataCollectionEnabled=false'],
  // There is no other member to hand over to.
  ...['--setParameter', 'shutdownTimeoutMillisForSignaledShutdown=0'],
];

/**
 * Starts mongod. `listening` is read from the child's own output, so a stranger on the port is
 * never mistaken for it. `ended` gives the exit code and the first fault that it logged.
 */
export function spawnMongod(options) {
  mkdirSync(databaseDir(options.dataDir), { recursive: true, mode: 0o700 });
  const child = spawn(options.program, mongodFlags(options), {
    stdio: ['ignore', 'pipe', 'inherit'],
    windowsHide: true,
  });
  let fault;
  const ended = new Promise((resolve) => {
    child.on('error', (error) => (fault ??= error.message));
    child.on('close', (code, signal) =>
      resolve({ code, reason: fault ?? signal ?? `exit code ${code}` }),
    );
  });
  const listening = new Promise((resolve) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (LISTENING.test(line)) resolve(true);
      if (FAULT.test(line)) fault ??= line.slice(line.indexOf('"msg"'));
    });
    ended.then(() => resolve(false));
  });
  return { child, listening, ended };
}
