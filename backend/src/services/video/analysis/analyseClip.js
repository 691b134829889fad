import { fork } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { fileURLToPath } from 'node:url';
import { FAILURES } from './failures.js';

const WORKER = fileURLToPath(new URL('worker.js', import.meta.url));
const TIME_LIMIT_MS = 5 * 60_000;

function startWorker(path, stroke) {
  const worker = fork(WORKER, [path, stroke], {
    // It reads strangers' files, so it gets none of the server's secrets.
    env: {},
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  if (worker.pid) setPriority(worker.pid, constants.priority.PRIORITY_LOW);
  return worker;
}

/**
 * Analyses a clip in a process of its own, and settles once that process has gone.
 * Resolves to `{ feedback }` or `{ failureReason }`. `onProgress` hears a share from 0 to 1.
 * An abort is no verdict on the clip, so it rejects, with the signal's reason.
 */
export async function analyseClip({
  path,
  stroke,
  signal,
  onProgress,
  timeLimitMs = TIME_LIMIT_MS,
}) {
  signal?.throwIfAborted();
  const worker = startWorker(path, stroke);
  let outcome;
  const finish = (result) => {
    outcome ??= result;
    worker.kill('SIGKILL');
  };
  const abort = () => finish();
  const timer = setTimeout(finish, timeLimitMs, FAILURES.timedOut);
  signal?.addEventListener('abort', abort);
  worker.on('message', (message) => {
    if (message.outcome) finish(message.outcome);
    else if (!worker.killed) onProgress?.(message.progress);
  });

  await new Promise((resolve) => worker.on('close', resolve).on('error', resolve));
  clearTimeout(timer);
  signal?.removeEventListener('abort', abort);
  signal?.throwIfAborted();
  return outcome ?? FAILURES.crashed;
}
