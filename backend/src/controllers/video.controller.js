import { findPlayable } from '../services/video/playback.js';
import {
  deleteReview,
  listReviews,
  readReview,
  retryReview,
  submitClip,
} from '../services/video/reviews.service.js';
import { sendData } from '../utils/sendData.js';

const named = (req) => ({ _id: req.params.videoId, userId: req.caller.userId });

export async function list(req, res) {
  sendData(res, await listReviews(req.caller.userId, req.app.locals));
}

export async function upload(req, res) {
  sendData(res, await submitClip(req.caller.userId, req.clip, req.app.locals), 201);
}

export async function show(req, res) {
  sendData(res, await readReview(named(req), req.app.locals));
}

export async function retry(req, res) {
  sendData(res, await retryReview(named(req), req.app.locals));
}

export async function remove(req, res) {
  await deleteReview(named(req), req.app.locals);
  sendData(res);
}

export async function play(req, res, next) {
  const { file, mediaType } = await findPlayable(req.params, req.app.locals);
  const options = {
    // The data folder itself may sit under a dotted name, such as ~/.local.
    dotfiles: 'allow',
    headers: { 'Content-Type': mediaType, 'Cross-Origin-Resource-Policy': 'cross-origin' },
  };
  res.sendFile(file, options, (error) => {
    // A player drops its request whenever it seeks.
    if (!error || res.destroyed) return;
    if (error.status === 416) res.status(416).end();
    else next(error);
  });
}
