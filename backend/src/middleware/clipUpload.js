import { promisify } from 'node:util';
import { CLIP_LIMITS, CLIP_TOO_LARGE } from '@doubles/rules';
import multer from 'multer';
import { STALLED_MS } from '../services/video/clipFiles.js';
import { invalid, tooLarge } from '../utils/HttpError.js';

const FORM_BYTES = 64 * 1024;
const limits = { fileSize: CLIP_LIMITS.bytes, files: 1, fields: 4, fieldSize: 100 };

function toHttpError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge(CLIP_TOO_LARGE);
  // A fault of the disk is the server's, not the sender's.
  if (error.syscall) return error;
  return invalid('video', 'That upload could not be read. Send one stroke and one clip.');
}

async function receive(req, res, destination) {
  const storage = multer.diskStorage({ destination, flush: true });
  // A phone that loses its signal never says goodbye. multer removes the file of a cut request.
  req.setTimeout(STALLED_MS, () => req.destroy());
  await promisify(multer({ storage, limits }).single('video'))(req, res).catch((error) => {
    throw toHttpError(error);
  });
  if (!req.file) throw invalid('video', 'Choose a clip to upload.');
  return { upload: req.file.path, bytes: req.file.size, fields: req.body };
}

/**
 * Sets `req.clip`: `leastBytes`, which the clip must have by the request's length, and
 * `receive(folder)`, which streams a multipart `video` to disk and gives `{ upload, bytes, fields }`.
 * Nothing is read until then, so a refusal costs no disk space.
 */
export function readClip(req, res, next) {
  const leastBytes = Math.max(0, Number(req.headers['content-length'] ?? 0) - FORM_BYTES);
  if (leastBytes > CLIP_LIMITS.bytes) throw tooLarge(CLIP_TOO_LARGE);
  req.clip = { leastBytes, receive: (folder) => receive(req, res, folder) };
  next();
}
