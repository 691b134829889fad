import { timingSafeEqual } from 'node:crypto';
import { VideoReview } from '../../models/videoReview.model.js';
import { notFound } from '../../utils/HttpError.js';
import { clipFileOf } from './clipFiles.js';

const HOUR_MS = 3_600_000;

const passFor = (videoId, expiresAt, keyring) =>
  `${expiresAt}.${keyring.digest('playback', videoId, expiresAt)}`;

/** Lasts one to two hours. It changes only on the hour, so polling doesn't restart a player. */
export function playbackAddress(videoId, keyring) {
  const expiresAt = (Math.floor(Date.now() / HOUR_MS) + 2) * HOUR_MS;
  return `/api/media/videos/${videoId}/${passFor(videoId, expiresAt, keyring)}`;
}

function isLive(videoId, pass, keyring) {
  const expiresAt = Number.parseInt(pass, 10);
  const [given, expected] = [Buffer.from(pass), Buffer.from(passFor(videoId, expiresAt, keyring))];
  return (
    expiresAt > Date.now() && given.length === expected.length && timingSafeEqual(given, expected)
  );
}

export async function findPlayable({ videoId, pass }, { keyring, config }) {
  const review = isLive(videoId, pass, keyring) && (await VideoReview.findById(videoId).lean());
  if (!review) throw notFound();
  return { file: clipFileOf(review, config.mediaDir), mediaType: review.mediaType };
}
