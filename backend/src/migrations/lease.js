import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

const LEASE_MS = 15_000;
const DUPLICATE_KEY = 11000;

/** Runs `work` in one process at a time. The lease of a process that dies runs out by itself. */
export async function withLease(db, name, work) {
  const leases = db.collection('leases');
  const holder = randomUUID();
  const claim = () =>
    leases
      .updateOne(
        { _id: name, $or: [{ holder }, { expiresAt: { $lt: new Date() } }] },
        { $set: { holder, expiresAt: new Date(Date.now() + LEASE_MS) } },
        { upsert: true },
      )
      .then(
        () => true,
        (error) => (error.code === DUPLICATE_KEY ? false : Promise.reject(error)),
      );

  while (!(await claim())) await sleep(100);
  // If a renewal fails then so does the work, which reports it.
  const renewal = setInterval(() => claim().catch(() => {}), LEASE_MS / 3);
  try {
    return await work();
  } finally {
    clearInterval(renewal);
    await leases.deleteOne({ _id: name, holder });
  }
}
