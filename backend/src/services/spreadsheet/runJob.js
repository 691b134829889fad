import { fork } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { fileURLToPath } from 'node:url';
import { Semaphore, withTimeout } from 'async-mutex';
import { HttpError, tooLarge, unavailable } from '../../utils/HttpError.js';

const WORKER = fileURLToPath(new URL('worker.js', import.meta.url));
const TIME_LIMIT_MS = 40_000;
const STATUSES = { INVALID_INPUT: 400, TOO_LARGE: 413 };

const workers = withTimeout(
  new Semaphore(2),
  TIME_LIMIT_MS,
  unavailable('The server is busy with other spreadsheets. Try again in a minute.'),
);

async function inWorker(job, { heapMegabytes, tooBig, signal }) {
  if (signal?.aborted) throw unavailable();
  const worker = fork(WORKER, {
    // It reads strangers' files, so it gets none of the server's secrets.
    env: {},
    execArgv: [`--max-old-space-size=${heapMegabytes}`, '--max-semi-space-size=8'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: TIME_LIMIT_MS,
    killSignal: 'SIGKILL',
    signal,
  });
  if (worker.pid) setPriority(worker.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  try {
    return await new Promise((resolve, reject) => {
      worker.on('message', resolve).on('error', reject);
      // With no answer, it has run out of time or of memory.
      worker.on('close', () => reject(tooLarge(tooBig)));
      worker.send(job);
    });
  } catch (error) {
    throw signal?.aborted ? unavailable() : error;
  } finally {
    worker.kill('SIGKILL');
  }
}

/**
 * Runs one of worker.js's jobs in a process of its own, so that no file can hold up a save or use
 * up the server's memory. `tooBig` is what to say if it passes its time or `heapMegabytes`.
 */
export async function runJob(name, input, limits) {
  const { result, refusal, fault } = await workers.runExclusive(() =>
    inWorker({ name, input }, limits),
  );
  if (fault) throw fault;
  if (!refusal) return result;
  const { code, message, details } = refusal;
  throw new HttpError(STATUSES[code] ?? 409, code, message, details);
}
