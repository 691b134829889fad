import { FORMULA_START, matchTable } from '@doubles/rules/src/spreadsheet/index.js';
import Papa from 'papaparse';

/** A CSV of the matches. Without the byte order mark, Excel would garble accents. */
export const write = (history) =>
  Buffer.from(
    `${Papa.BYTE_ORDER_MARK}${Papa.unparse(matchTable(history), { escapeFormulae: FORMULA_START })}\r\n`,
  );
