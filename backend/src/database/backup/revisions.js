import { stagedCollection } from './collections.js';

// More than any group is written, so the clock stays ahead of every revision since the last restore.
const REVISIONS_PER_MS = 100;

/**
 * Phones take an unchanged revision to mean unchanged data, so the restored groups go on from one
 * that none has seen. The lost data may be on another machine, which leaves only the clock to go by.
 */
export async function skipUsedRevisions(db) {
  const [highest] = await db.collection('groups').find().sort({ revision: -1 }).limit(1).toArray();
  const unused = Math.max(Date.now() * REVISIONS_PER_MS, (highest?.revision ?? 0) + 1);
  const next = { $max: [unused, { $add: ['$revision', 1] }] };
  await stagedCollection(db, 'groups').updateMany({}, [
    { $set: { revision: next, setupRevision: next } },
  ]);
}
