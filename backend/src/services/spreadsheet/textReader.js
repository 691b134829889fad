import { ImportRefusal, gridRow } from '@doubles/rules/src/spreadsheet/index.js';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { ROWS_IN_SHEET, notASpreadsheet, tooManyRows } from './refusals.js';

const SAMPLE_BYTES = 64 * 1024;
const MOST_LINES = 4 * ROWS_IN_SHEET;
// eslint-disable-next-line no-control-regex -- No text file has these.
const BINARY = /[\0-\x08]|^%PDF/;

/** chardet takes half a second for a megabyte, so it sees only where the accents begin. */
function sampleOf(bytes) {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - 1024) & ~3;
  return bytes.subarray(start, start + SAMPLE_BYTES);
}

/** Excel saves every row that was ever formatted, which may be a million empty ones. */
function withoutEmptyEnd(text) {
  let end = text.length;
  while (end > 0 && ',;\t\r\n '.includes(text[end - 1])) end -= 1;
  return text.slice(0, end);
}

/** The one sheet of a CSV file, or of pasted cells. */
export function readGrids(bytes) {
  const encoding = chardet.detect(sampleOf(bytes));
  if (!iconv.encodingExists(encoding)) throw notASpreadsheet();
  const text = withoutEmptyEnd(iconv.decode(bytes, encoding)).replace(/\r\n?/g, '\n');
  if (BINARY.test(text)) throw notASpreadsheet();

  if (text.split('\n', MOST_LINES + 1).length > MOST_LINES) throw tooManyRows();

  // Papa guesses the separator from ten lines, which empty ones and titles would use up.
  const lines = text.slice(0, SAMPLE_BYTES).split('\n');
  const sample = lines.filter((line) => /[,;\t|]/.test(line)).join('\n');
  const { delimiter } = Papa.parse(sample, { preview: 1 }).meta;

  const rows = [];
  let number = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      // Papa then runs on into the next rows, whose matches would be lost.
      if (errors.length > 0 && data.some((cell) => cell.includes('\n'))) {
        throw new ImportRefusal(
          'INVALID_INPUT',
          `Row ${number} has a quotation mark that is not closed. Remove it, and try again.`,
        );
      }
      const row = gridRow(number, data);
      if (row && rows.push(row) > ROWS_IN_SHEET) throw tooManyRows();
    },
  });
  return [{ name: null, rows }];
}
