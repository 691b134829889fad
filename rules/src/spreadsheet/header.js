import { countOf, isBlank, sampleOf } from './cells.js';
import { isWholeDate, readDate } from './dateCells.js';
import { exportColumns, isExportHeader } from './exportTables.js';
import { readHeading, says } from './headings.js';
import { isGames } from './scoreCells.js';
import { guessScoreColumns } from './scoreColumns.js';
import { isName } from './teamCells.js';
import { guessTeamColumns } from './teamColumns.js';

const HEADER_ROWS = 50;

/** Whether a row is made of headings, and so holds no match. */
export function looksLikeHeader({ cells }) {
  const filled = cells.filter(Boolean);
  const known = filled.map(readHeading).filter(({ isKnown }) => isKnown);
  const worded = countOf(known, ({ text }) => /[a-z]/i.test(text));
  return worded >= 2 && known.length * 2 > filled.length;
}

function kindOf(values) {
  const most = (test) => countOf(values, test) * 2 > values.length;
  if (values.length === 0) return 'empty';
  if (most(isGames)) return 'games';
  const isFigures = (value) => /\d ?[\p{Pd}/:] ?\d/u.test(value) || readDate(value);
  return most((value) => isName(value) && !isFigures(value)) ? 'names' : 'other';
}

/** Each column's heading, with its `index`, some of its `values`, and their `kind`. */
export function describeColumns(labels, body) {
  const width = body.reduce((most, { cells }) => Math.max(most, cells.length), labels.length);
  let lastLabel = '';
  return Array.from({ length: width }, (_, index) => {
    const label = labels[index] ?? '';
    lastLabel = label || lastLabel;
    const values = sampleOf(body.map(({ cells }) => cells[index]).filter(Boolean)).filter(
      (value) => !isBlank(value) && value !== label,
    );
    // A heading that is merged across columns is stored only in the first of them.
    return { ...readHeading(lastLabel), isMerged: !label, index, values, kind: kindOf(values) };
  });
}

function guessDateColumn(columns) {
  const saysDate = (column) =>
    !column.isMerged && (says(column, 'date') || /date\b/i.test(column.text));
  function holdsDates(column) {
    // Any number of five digits is a date to a spreadsheet, so those need a heading.
    const counts = (date) => isWholeDate(date) && (!date.isSerial || saysDate(column));
    return countOf(column.values.map(readDate), counts) * 2 > column.values.length;
  }
  const possible = columns.filter(
    ({ kind, text }) => kind !== 'empty' && !/birth|dob|join|updat|creat|expir/i.test(text),
  );
  const dated = possible.filter(holdsDates);
  return (
    dated.find((column) => saysDate(column) && /played/i.test(column.text)) ??
    dated.find(saysDate) ??
    possible.find((column) => saysDate(column) && /date/i.test(column.text)) ??
    dated[0]
  );
}

function guessColumns(described, body) {
  if (isExportHeader(described)) return exportColumns(described);
  const sample = sampleOf(body);
  const teams = guessTeamColumns(described, sample);
  if (!teams) return null;
  const without = (...taken) => described.filter(({ index }) => !taken.flat().includes(index));
  const { teamA, teamB } = teams;
  const firstOfA = { ...described[teamA[0]], isOnRight: teamA[0] > teamB[0] };
  const score = guessScoreColumns(without(teamA, teamB), firstOfA, sample);
  if (!score) return null;
  const date = guessDateColumn(without(teamA, teamB, score));
  return { date: date ? [date.index] : [], teamA, teamB, score };
}

/** "Team A" over "Player 1" and "Player 2" gives "Team A Player 1" and "Team A Player 2". */
function stackedLabels(upper, lower) {
  let above = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const [own, below = ''] = [upper[index], lower[index]];
    const heading = readHeading(below);
    if (own) above = own;
    else if (!heading.isKnown || says(heading, 'date', 'score', 'result')) above = '';
    return below || own ? `${above} ${below}`.trim() : '';
  });
}

const isSubheader = (row) =>
  looksLikeHeader(row) || row.cells.filter(Boolean).every((cell) => /^[12]$/.test(cell));

/** The table whose header is `rows[at]`, as `{ described, columns, bodyAt }`, or null. */
export function tableAt(rows, at) {
  const [row, next] = [rows[at], rows[at + 1]];
  if (countOf(row.cells, (cell) => /[a-z]/i.test(cell) && readHeading(cell).isKnown) < 2) {
    return null;
  }
  const readings = [
    ...(next && isSubheader(next) ? [[stackedLabels(row.cells, next.cells), at + 2]] : []),
    [row.cells, at + 1],
  ];
  for (const [labels, bodyAt] of readings) {
    const body = rows.slice(bodyAt);
    const described = describeColumns(labels, body);
    const columns = guessColumns(described, body);
    if (columns) return { described, columns, bodyAt };
  }
  return null;
}

/** The first table of matches in a sheet's rows, or null. */
export function findTable(rows) {
  for (let at = 0; at < Math.min(rows.length, HEADER_ROWS); at += 1) {
    const table = tableAt(rows, at);
    if (table) return table;
  }
  return null;
}

/** For a sheet whose header says nothing known: its columns, from the first row of full width. */
export function unknownTable(rows) {
  const top = rows.slice(0, HEADER_ROWS);
  const widths = top.map(({ cells }) => countOf(cells, Boolean));
  const at = Math.max(
    0,
    widths.findIndex((width) => width >= 3 && width * 2 > Math.max(...widths)),
  );
  const cells = rows[at]?.cells ?? [];
  const isHeader = !cells.some((cell) => /^[\d([]/.test(cell) && !/[a-z]{4}/i.test(cell));
  const bodyAt = isHeader ? at + 1 : at;
  return { described: describeColumns(isHeader ? cells : [], rows.slice(bodyAt)), bodyAt };
}
