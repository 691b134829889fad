import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

/** An upload that sends nothing for this long is cut off. */
export const STALLED_MS = 60_000;

// Beside the videos, so that a finished upload is moved and never copied.
export const uploadFolder = (mediaDir) => path.join(mediaDir, 'uploads');
const folderOf = (userId, mediaDir) => path.join(mediaDir, 'videos', userId);

export const clipFileOf = ({ _id, userId }, mediaDir) => path.join(folderOf(userId, mediaDir), _id);

export async function keepUpload(upload, review, mediaDir) {
  await mkdir(folderOf(review.userId, mediaDir), { recursive: true });
  await rename(upload, clipFileOf(review, mediaDir));
}

export const removeFile = (file) => rm(file, { force: true });

export const removeClipsOf = (userId, mediaDir) =>
  rm(folderOf(userId, mediaDir), { recursive: true, force: true });

const unlessMissing = (error) => (error.code === 'ENOENT' ? undefined : Promise.reject(error));

/** The space that these reviews' clips take. */
export async function bytesOfClips(reviews, mediaDir) {
  const sizeOf = (review) => stat(clipFileOf(review, mediaDir)).catch(unlessMissing);
  const files = await Promise.all(reviews.map(sizeOf));
  return files.reduce((sum, file) => sum + (file?.size ?? 0), 0);
}

/** Removes what a killed server was receiving. */
export async function sweepUploads({ mediaDir, mongodbUri }) {
  // With the embedded database no other server shares the folder, so older files are all dead.
  const deadBefore = Math.max(Date.now() - 2 * STALLED_MS, mongodbUri ? 0 : performance.timeOrigin);
  const folder = uploadFolder(mediaDir);
  for (const name of (await readdir(folder).catch(unlessMissing)) ?? []) {
    const file = path.join(folder, name);
    const stats = await stat(file).catch(unlessMissing);
    if (stats && stats.mtimeMs < deadBefore) await removeFile(file);
  }
}
