import { LIMITS } from '@doubles/rules';
import multer from 'multer';
import { invalid, tooLarge } from '../utils/HttpError.js';

const parseUpload = multer({
  limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 0 },
}).single('photo');

/** Reads a multipart `photo` into `req.file`. */
export function readPhoto(req, res, next) {
  parseUpload(req, res, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      return next(tooLarge('That photo is over 10 MB. Choose a smaller one.'));
    }
    return next(error || !req.file ? invalid('photo', 'Choose one photo to upload.') : undefined);
  });
}
