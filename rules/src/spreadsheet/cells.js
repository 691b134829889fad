import { IMPORT_LIMITS } from './files.js';

// A "sheet" is { name, rows }, and a row is { number, cells }: the number that a spreadsheet shows,
// and each cell as text. Empty rows are left out, and a date cell is written as YYYY-MM-DD.

const LONGEST_CELL = 200;
const SAMPLE_SIZE = 200;

export const ONE_MATCH_PER_ROW = 'One row must hold one doubles match.';

/** Why a whole file can't be read as it stands. `code` is the API's. */
export class ImportRefusal extends Error {
  constructor(code, message, details) {
    super(message);
    Object.assign(this, { code, details });
  }
}

/** A sheet's row from the texts of its cells, or null if they are all empty. */
export function gridRow(number, texts) {
  const cells = Array.from(texts.slice(0, IMPORT_LIMITS.columns), (text = '') =>
    text.trim().slice(0, LONGEST_CELL),
  );
  cells.length = cells.findLastIndex(Boolean) + 1;
  return cells.length > 0 ? { number, cells } : null;
}

export const cellsAt = (row, columns) => columns.map((column) => row.cells[column] ?? '');

/** Empty, or what people and formulas put in a cell that has nothing to say. */
export const isBlank = (text) => /^(?:[-–—_.\s]*|[xX]|#?N\/?A|n\/a|null|NULL|NaN|nan)$/.test(text);

export const quoted = (text) => `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;

/** Enough rows to judge a table by, from all through it. */
export function sampleOf(rows) {
  const step = Math.ceil(rows.length / SAMPLE_SIZE);
  return rows.filter((_, index) => index % step === 0);
}

export const countOf = (items, test) => items.filter(test).length;

/** Remembers `read(text)`, since a file says the same few things many times. */
export function remembering(read) {
  const answers = new Map();
  return (text) => (answers.has(text) ? answers : answers.set(text, read(text))).get(text);
}
