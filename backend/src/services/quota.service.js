import { Quota } from '../models/quota.model.js';
import { tooMany } from '../utils/HttpError.js';

// A quota is { name, subject, limit, windowMs, reason, code? }, and holds across processes.
// Its window opens at the first use.

const idOf = ({ name, subject }) => `${name}:${subject}`;
const toHttpError = (quota, { expiresAt }) => tooMany(quota.reason, expiresAt, quota.code);

function countUse(quota) {
  const now = new Date();
  // MongoDB removes an expired window only about once a minute.
  const ifLive = (live, fresh) => ({ $cond: [{ $gt: ['$expiresAt', now] }, live, fresh] });
  const used = ifLive({ $add: ['$used', 1] }, 1);
  const expiresAt = ifLive('$expiresAt', new Date(now.getTime() + quota.windowMs));
  return Quota.findByIdAndUpdate(idOf(quota), [{ $set: { used, expiresAt } }], {
    upsert: true,
    returnDocument: 'after',
    updatePipeline: true,
    lean: true,
  });
}

export const refundQuotas = (quotas) =>
  Quota.updateMany({ _id: { $in: quotas.map(idOf) }, used: { $gt: 0 } }, { $inc: { used: -1 } });

/** Takes one use from each quota, or refuses and takes none. */
export async function spendQuotas(quotas) {
  const windows = await Promise.all(quotas.map(countUse));
  const spent = quotas.findLastIndex((quota, index) => windows[index].used > quota.limit);
  if (spent === -1) return;
  await refundQuotas(quotas);
  throw toHttpError(quotas[spent], windows[spent]);
}

/** Refuses if any of the quotas has no use left. Takes nothing. */
export async function checkQuotas(quotas) {
  const live = { _id: { $in: quotas.map(idOf) }, expiresAt: { $gt: new Date() } };
  for (const window of await Quota.find(live).lean()) {
    const quota = quotas.find((candidate) => idOf(candidate) === window._id);
    if (window.used >= quota.limit) throw toHttpError(quota, window);
  }
}
