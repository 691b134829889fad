import { Mutex } from 'async-mutex';
import { unavailable } from './HttpError.js';

const LONGEST_WAIT_MS = 8000;

/** Gives `withLock(key, work)`, which runs work with the same key one at a time, in order. */
export function keyedMutex() {
  const queues = new Map();
  return async function withLock(key, work) {
    if (!queues.has(key)) queues.set(key, { mutex: new Mutex(), length: 0 });
    const queue = queues.get(key);
    const queuedAt = performance.now();
    queue.length += 1;
    try {
      return await queue.mutex.runExclusive(() => {
        // While the database is away, a long queue must not wait out one time-out per request.
        if (performance.now() - queuedAt > LONGEST_WAIT_MS) throw unavailable();
        return work();
      });
    } finally {
      queue.length -= 1;
      if (queue.length === 0) queues.delete(key);
    }
  };
}
