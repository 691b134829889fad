import { CLIP_LIMITS, NOT_A_CLIP, checkInput, clipInput, clipLengthProblem } from '@doubles/rules';
import { newId } from '../../models/define.js';
import { VideoReview } from '../../models/videoReview.model.js';
import { conflict, invalid, notFound } from '../../utils/HttpError.js';
import { changeAccount } from '../account/lock.js';
import { withinDailyQuota } from '../dailyQuota.js';
import {
  bytesOfClips,
  clipFileOf,
  keepUpload,
  removeClipsOf,
  removeFile,
  uploadFolder,
} from './clipFiles.js';
import { inspectClip } from './clipLength.js';
import { queued } from './jobs.js';
import { playbackAddress } from './playback.js';

// A review is named by its `_id` and its owner's `userId` together, so nobody else finds it.

const limit = CLIP_LIMITS.perDay;
const UPLOADS = { name: 'clips', limit, reason: `You have uploaded today’s ${limit} clips.` };
const RETRIES = { name: 'clipRetries', limit, reason: `You have used today’s ${limit} retries.` };
const NO_ROOM =
  'Your clips can take up 500 MB in all. Delete old reviews to make room for this one.';

const reviewView = (review, keyring) => ({
  id: review._id,
  userId: review.userId,
  stroke: review.stroke,
  seconds: review.seconds,
  mediaUrl: playbackAddress(review._id, keyring),
  status: review.status,
  progress: review.progress,
  feedback: review.feedback,
  failureReason: review.failureReason,
  createdAt: review.createdAt,
});

async function describeUpload({ upload, fields }) {
  const { value, problem } = checkInput(clipInput, fields);
  if (problem) throw invalid(problem.field, problem.message);
  const clip = await inspectClip(upload);
  const unfit = clip ? clipLengthProblem(clip.seconds) : NOT_A_CLIP;
  if (unfit) throw invalid('video', unfit);
  return { ...value, ...clip };
}

async function checkRoomFor(bytes, { userId, mediaDir, session }) {
  const reviews = await VideoReview.find({ userId }, 'userId', { session, lean: true });
  if ((await bytesOfClips(reviews, mediaDir)) + bytes > CLIP_LIMITS.bytesPerAccount) {
    throw conflict('LIMIT_REACHED', NO_ROOM);
  }
}

async function storeReview(review, { upload, bytes }, mediaDir) {
  const { userId } = review;
  await keepUpload(upload, review, mediaDir);
  try {
    return await changeAccount(userId, async (_user, session) => {
      await checkRoomFor(bytes, { userId, mediaDir, session });
      return VideoReview.insertOne(review, { session });
    });
  } catch (error) {
    // A 401 means that the account has just been deleted. After any failure but these two, the
    // review may have been saved.
    if (error.status === 401) await removeClipsOf(userId, mediaDir);
    if (error.status === 409) await removeFile(clipFileOf(review, mediaDir));
    throw error;
  }
}

/** `receive(folder)` writes the clip to disk, and is called only if the account's limits allow. */
export const submitClip = (userId, { leastBytes, receive }, { config: { mediaDir }, keyring }) =>
  withinDailyQuota(userId, UPLOADS, async () => {
    await checkRoomFor(leastBytes, { userId, mediaDir });
    const received = await receive(uploadFolder(mediaDir));
    try {
      const review = { _id: newId(), userId, ...(await describeUpload(received)), ...queued() };
      return reviewView(await storeReview(review, received, mediaDir), keyring);
    } finally {
      await removeFile(received.upload);
    }
  });

export async function listReviews(userId, { keyring }) {
  const reviews = await VideoReview.find({ userId }).sort({ createdAt: -1 }).lean();
  return reviews.map((review) => reviewView(review, keyring));
}

export async function readReview(name, { keyring }) {
  const review = await VideoReview.findOne(name).lean();
  if (!review) throw notFound();
  return reviewView(review, keyring);
}

/** Queues a failed review again. Any other stays as it is, so a second tap is harmless. */
export async function retryReview(name, server) {
  const failed = { ...name, status: 'failed' };
  if (await VideoReview.exists(failed)) {
    await withinDailyQuota(name.userId, RETRIES, () => VideoReview.updateOne(failed, queued()));
  }
  return readReview(name, server);
}

/** An analysis under way stops when it next finds that its review has gone. */
export async function deleteReview(name, { config }) {
  if (!(await VideoReview.exists(name))) throw notFound();
  // The file first, so that a failure leaves a review to delete again and never a hidden file.
  await removeFile(clipFileOf(name, config.mediaDir));
  await VideoReview.deleteOne(name);
}
