import { isPhotoFile, photoFolder } from '../services/account/photoFiles.js';
import { clearPhoto, setPhoto } from '../services/account/profile.service.js';
import { notFound } from '../utils/HttpError.js';
import { sendData } from '../utils/sendData.js';

const mediaDirOf = (req) => req.app.locals.config.mediaDir;

export async function upload(req, res) {
  sendData(res, await setPhoto(req.caller.userId, req.file.buffer, mediaDirOf(req)));
}

export async function remove(req, res) {
  sendData(res, await clearPhoto(req.caller.userId, mediaDirOf(req)));
}

export function serve(req, res) {
  if (!isPhotoFile(req.params.file)) throw notFound();
  res.sendFile(req.params.file, {
    root: photoFolder(mediaDirOf(req)),
    headers: {
      // Each upload gets a new address, so a copy never goes stale.
      'Cache-Control': 'private, max-age=31536000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    },
  });
}
