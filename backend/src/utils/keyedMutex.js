import { Mutex, withTimeout } from 'async-mutex';
import { unavailable } from './HttpError.js';

/** How long a request waits for others before it gets a 503, all its waits together. */
export const LONGEST_WAIT_MS = 8000;

/**
 * Gives `withLock(key, work)`, which runs `work(deadline)` with the same key one at a time, in
 * order. `deadline` is when the caller's wait runs out, on the clock of `performance.now()`.
 */
export function keyedMutex() {
  const locks = new Map();
  return async function withLock(key, work) {
    if (!locks.has(key)) {
      locks.set(key, { mutex: withTimeout(new Mutex(), LONGEST_WAIT_MS, unavailable()), users: 0 });
    }
    const lock = locks.get(key);
    const deadline = performance.now() + LONGEST_WAIT_MS;
    lock.users += 1;
    try {
      return await lock.mutex.runExclusive(() => work(deadline));
    } finally {
      lock.users -= 1;
      if (lock.users === 0) locks.delete(key);
    }
  };
}
