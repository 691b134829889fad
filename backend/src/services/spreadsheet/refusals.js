import { IMPORT_LIMITS, ImportRefusal } from '@doubles/rules/src/spreadsheet/index.js';

// Counted before a file is understood, so there is room for titles, notes and other sheets.
export const ROWS_IN_SHEET = IMPORT_LIMITS.matches * 1.25;
export const ROWS_IN_WORKBOOK = IMPORT_LIMITS.matches * 2.5;

export const tooBig = (what) =>
  new ImportRefusal(
    'TOO_LARGE',
    `That file ${what}. An import can hold ${IMPORT_LIMITS.matches.toLocaleString('en-GB')} matches: save only the results as CSV, or split them.`,
  );

export const tooManyRows = () => tooBig('has too many rows');

export const notASpreadsheet = () =>
  new ImportRefusal(
    'INVALID_INPUT',
    'That file can’t be read as a table. In your spreadsheet, save it as .xlsx or CSV with no password, and choose that.',
  );
