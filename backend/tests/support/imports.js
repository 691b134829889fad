import { readFileSync } from 'node:fs';
import { addDays } from '@doubles/rules';

export const HEADER = 'Date,Team A,Team B,Score';
export const ONE_MATCH = `${HEADER}\n2024-05-06,Guest 0 & Guest 1,Guest 2 & Guest 3,6-2`;

export const sampleFile = (name) =>
  readFileSync(new URL(`../fixtures/imports/${name}.csv`, import.meta.url));

export function importForm(contents, options = {}, name = 'results.csv') {
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  form.append('file', new Blob([contents]), name);
  return form;
}

/** A workbook from `{ "<sheet name>": rows }`. `adjust` may change it before it is saved. */
export async function workbookOf(sheets, adjust) {
  const { default: ExcelJS } = await import('exceljs');
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  adjust?.(workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

const SCORES = ['6-3 6-4', '4-6 2-6', '6-4 3-6 10-8', '7-6(4) 6-2', '2-6 1-2'];

/** A header and `count` matches among 60 players, over the ten years from 2015. */
export function manyRows(count) {
  const pair = (index, ...steps) =>
    steps.map((step) => `Zoë ${(index * 7 + step) % 60}`).join(' & ');
  const rows = Array.from({ length: count }, (_, index) => [
    addDays('2015-01-01', Math.floor((index / count) * 3650)),
    pair(index, 0, 1 + (index % 13)),
    pair(index, 20 + (index % 11), 40 + (index % 17)),
    SCORES[index % SCORES.length],
  ]);
  return [HEADER.split(','), ...rows];
}

export const csvOf = (rows) => rows.map((cells) => cells.join(',')).join('\n');
