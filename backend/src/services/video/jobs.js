import { randomUUID } from 'node:crypto';
import { VideoReview } from '../../models/videoReview.model.js';

// A claim is renewed while its server lives. Once it lapses, any server may take the job.
const CLAIM_MS = 10_000;

const unclaimed = () => ({ claim: null, claimedUntil: new Date(0), progress: null });
const claimEnd = () => new Date(Date.now() + CLAIM_MS);
const whileHeld = ({ _id, claim }, change) => VideoReview.updateOne({ _id, claim }, change);

/** The fields that put a review at the back of the queue. */
export const queued = () => ({
  ...unclaimed(),
  status: 'analysing',
  failureReason: null,
  queuedAt: new Date(),
  attempts: 0,
});

export const claimNextJob = () =>
  VideoReview.findOneAndUpdate(
    { status: 'analysing', claimedUntil: { $lt: new Date() } },
    { $set: { claim: randomUUID(), claimedUntil: claimEnd(), progress: 0 }, $inc: { attempts: 1 } },
    { sort: { queuedAt: 1 }, returnDocument: 'after', lean: true },
  );

/** False once the review has been deleted, or has passed to another server. */
export async function renewClaim(job, progress) {
  const { matchedCount } = await whileHeld(job, { claimedUntil: claimEnd(), progress });
  return matchedCount === 1;
}

export const handBack = (job) => whileHeld(job, { $set: unclaimed(), $inc: { attempts: -1 } });

export const finishJob = (job, outcome) =>
  whileHeld(job, { ...unclaimed(), ...outcome, status: outcome.feedback ? 'done' : 'failed' });
