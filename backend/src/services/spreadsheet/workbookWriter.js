import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { matchTable, standingsTables } from '@doubles/rules/src/spreadsheet/index.js';
import ExcelJS from 'exceljs';

const DATE_STYLE = { numFmt: 'yyyy-mm-dd' };

/** Excel wants a sheet's name short, plain and unlike the others', in any case. */
function takeSheetName(taken, wanted) {
  const plain = wanted
    .replace(/[\\/?*:[\]]/g, '-')
    .slice(0, 25)
    .toWellFormed();
  const base = plain.replace(/^['\s]+|['\s]+$/g, '') || 'Season';
  let name = base;
  for (let number = 2; taken.has(name.toLowerCase()); number += 1) name = `${base} (${number})`;
  taken.add(name.toLowerCase());
  return name;
}

const widthOf = (heading) =>
  /player|season/i.test(heading) ? 22 : Math.max(11, heading.length + 4);

/** A workbook of the matches, everyone's rating and each season's table. Text is never a formula. */
export async function write(history) {
  const stream = new PassThrough();
  const bytes = buffer(stream);
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  // "History" is Excel's own.
  const names = new Set(['history']);

  function addSheet(name, [header, ...rows], styleCells) {
    const sheet = workbook.addWorksheet(takeSheetName(names, name), {
      views: [{ state: 'frozen', ySplit: 1 }],
    });
    sheet.columns = header.map((heading) => ({ width: widthOf(heading) }));
    sheet.addRow(header).font = { bold: true };
    for (const cells of rows) {
      const row = sheet.addRow(cells);
      styleCells?.(row);
      row.commit();
    }
    sheet.commit();
  }

  addSheet('Matches', matchTable(history), (row) => {
    const cell = row.getCell(1);
    Object.assign(cell, { value: new Date(cell.value), style: DATE_STYLE });
  });
  const { ratings, seasons } = standingsTables(history);
  addSheet('Ratings', ratings);
  for (const { name, table } of seasons) addSheet(name, table);
  await workbook.commit();
  return bytes;
}
