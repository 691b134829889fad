import { ImportRefusal, gridRow } from '@doubles/rules/src/spreadsheet/index.js';
import { notASpreadsheet } from './refusals.js';
import { checkWorkbookSize } from './workbookSize.js';

// exceljs spreads some of these over every cell that they cover, which may be millions. Without
// merges, a merged cell's value stays in its first place alone, as it does in a CSV.
const IGNORED = [
  'cols',
  'conditionalFormatting',
  'dataValidations',
  'drawing',
  'extLst',
  'hyperlinks',
  'mergeCells',
  'picture',
  'tableParts',
];

// exceljs gives a date as UTC, and a time alone as that time on a day in 1899.
function dateText(date) {
  const [day, time] = date.toJSON()?.split('T') ?? ['#VALUE!'];
  return day.startsWith('1899') ? time.slice(0, 8) : day;
}

function textOf(value) {
  if (value instanceof Date) return dateText(value);
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  return value.richText?.map(({ text }) => text).join('') ?? value.error ?? textOf(value.result);
}

function gridOf(sheet) {
  const rows = [];
  sheet.eachRow((row, number) => {
    const texts = [];
    // A formula's `value` leaves out a result of 0.
    row.eachCell((cell, column) => (texts[column - 1] = textOf(cell.result ?? cell.value)));
    rows.push(gridRow(number, texts));
  });
  return { name: sheet.name, rows: rows.filter(Boolean) };
}

/** Every sheet of an .xlsx file. */
export async function readGrids(bytes) {
  let sheets;
  try {
    await checkWorkbookSize(bytes);
    const { default: ExcelJS } = await import('exceljs');
    const workbook = new ExcelJS.Workbook();
    // Named ranges, such as a filter's, are spread in the same way, and no option turns them off.
    Object.defineProperty(workbook.definedNames, 'model', { value: [], writable: true });
    sheets = (await workbook.xlsx.load(bytes, { ignoreNodes: IGNORED })).worksheets;
  } catch (error) {
    throw error instanceof ImportRefusal ? error : notASpreadsheet();
  }
  if (sheets.length === 0) throw notASpreadsheet();
  return sheets.map(gridOf);
}
