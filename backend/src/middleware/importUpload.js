import { promisify } from 'node:util';
import { IMPORT_LIMITS, IMPORT_TOO_LARGE } from '@doubles/rules/src/spreadsheet/index.js';
import multer from 'multer';
import { invalid, tooLarge } from '../utils/HttpError.js';

const OPTIONS_BYTES = 1024 * 1024;

const parseUpload = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: { fileSize: IMPORT_LIMITS.bytes, files: 1, fields: 1, fieldSize: OPTIONS_BYTES },
  }).single('file'),
);

function parseOptions({ options = '{}' }) {
  try {
    return JSON.parse(options);
  } catch {
    throw invalid('options', 'The options could not be read. They must be valid JSON.');
  }
}

/** Reads a multipart `file` into `req.file`, and the JSON in `options` into `req.body`. */
export async function readImport(req, res, next) {
  if (Number(req.headers['content-length']) > IMPORT_LIMITS.bytes + OPTIONS_BYTES) {
    throw tooLarge(IMPORT_TOO_LARGE);
  }
  await parseUpload(req, res).catch((error) => {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? tooLarge(IMPORT_TOO_LARGE)
      : invalid('file', 'That upload could not be read. Send the options and one file.');
  });
  if (!req.file) throw invalid('file', 'Choose a file to import.');
  req.body = parseOptions(req.body);
  next();
}
