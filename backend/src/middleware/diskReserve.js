import { mkdir, statfs } from 'node:fs/promises';
import { CLIP_LIMITS } from '@doubles/rules';
import { noSpace } from '../utils/HttpError.js';

// What this process is still receiving, which the disk's own figure does not show yet.
let incomingBytes = 0;

/** Refuses an upload that would eat into the space that the database needs. */
export async function keepDiskReserve(req, res, next) {
  const { mediaDir, diskReserveBytes } = req.app.locals.config;
  // No upload is larger than a clip, which is what one of unstated length counts as.
  const bytes = Math.min(Number(req.headers['content-length'] ?? Infinity), CLIP_LIMITS.bytes);
  await mkdir(mediaDir, { recursive: true });
  const { bavail, bsize } = await statfs(mediaDir);
  if (res.closed) return;
  if (bavail * bsize - incomingBytes - bytes < diskReserveBytes) throw noSpace();
  incomingBytes += bytes;
  res.once('close', () => (incomingBytes -= bytes));
  next();
}
