import { IMPORT_LIMITS } from '@doubles/rules/src/spreadsheet/index.js';
import yauzl from 'yauzl';
import { ROWS_IN_SHEET, ROWS_IN_WORKBOOK, tooBig, tooManyRows } from './refusals.js';

const MOST_PARTS = 5000;
// About as many as exceljs can hold in the worker's memory, counting rows, distinct texts, and
// cells that are empty but formatted.
const MOST_CELLS = 500_000;

const countIn = (text, pattern) => text.match(pattern)?.length ?? 0;

async function* unzipped(zip, part) {
  let length = 0;
  for await (const chunk of await zip.openReadStreamPromise(part)) {
    length += chunk.length;
    if (length > part.uncompressedSize) throw tooBig('unzips to more than it claims');
    yield chunk;
  }
}

/** Refuses a workbook that is past a limit, before exceljs unzips all of it into memory. */
export async function checkWorkbookSize(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes, { validateEntrySizes: false });
  if (zip.entryCount > MOST_PARTS) throw tooBig('has too many parts');
  const parts = [];
  for await (const part of zip.eachEntry()) parts.push(part);
  if (parts.reduce((sum, part) => sum + part.uncompressedSize, 0) > IMPORT_LIMITS.unzippedBytes) {
    throw tooBig('is over 100 MB once unzipped');
  }

  let [allRows, cells] = [0, 0];
  for (const part of parts) {
    let rows = 0;
    let hasValue = false;
    for await (const chunk of unzipped(zip, part)) {
      if (!/worksheets\/|sharedStrings/.test(part.fileName)) continue;
      const xml = chunk.toString('latin1');
      cells += countIn(xml, /<(?:c|row|si)[ >]/g);
      for (const [tag] of xml.matchAll(/<\/c>|<\/row>/g)) {
        if (tag === '</row>' && hasValue) rows += 1;
        hasValue = tag === '</c>';
      }
      if (rows > ROWS_IN_SHEET || allRows + rows > ROWS_IN_WORKBOOK) throw tooManyRows();
      if (cells > MOST_CELLS) throw tooBig('has too many cells');
    }
    allRows += rows;
  }
}
