// What the app needs to know too. It imports this file alone.
import { plainWords } from '../names.js';

export const IMPORT_LIMITS = {
  bytes: 10 * 1024 * 1024,
  unzippedBytes: 100 * 1024 * 1024,
  matches: 20_000,
  columns: 100,
};

export const IMPORT_TOO_LARGE =
  'That file is over 10 MB. Save only the results, or split them into smaller files.';

/** "monday-group-2027-03-10.xlsx", which any device can store. */
export const exportFileName = (groupName, day, format) =>
  `${[...plainWords(groupName), day].join('-')}.${format}`;
