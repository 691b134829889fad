import { matchFingerprint } from '../duplicates.js';
import { nameKey } from '../names.js';
import { ImportRefusal, ONE_MATCH_PER_ROW, countOf, quoted, remembering } from './cells.js';
import { isExportHeader } from './exportTables.js';
import { IMPORT_LIMITS } from './files.js';
import { findTable, unknownTable } from './header.js';
import { settleDays } from './playedOn.js';
import { loneDate, readTable } from './table.js';

const SAMPLE_VALUES = 2;

const tooManyMatches = () =>
  new ImportRefusal(
    'TOO_LARGE',
    `An import can hold ${IMPORT_LIMITS.matches.toLocaleString('en-GB')} matches. Split this file, and import each part.`,
  );

/** The date above the first match of a table that has no date column, or in its sheet's name. */
function openingDate({ name, rows }, { bodyAt, columns }, playedOn) {
  if (columns.date.length > 0) return null;
  const hasDatesBelow = rows.slice(bodyAt).some(({ cells }) => loneDate(cells));
  if (playedOn && !hasDatesBelow) return null;
  const above = [[name ?? ''], ...rows.slice(0, bodyAt).map(({ cells }) => cells)];
  return above.map(loneDate).findLast((when) => when && !when.date.isPartial);
}

function readSheet(sheet, { columns, sheetColumns, playedOn }) {
  const { name, rows } = sheet;
  const chosen = Object.hasOwn(sheetColumns ?? {}, name) ? sheetColumns[name] : columns;
  const table = findTable(rows) ?? unknownTable(rows);
  if (chosen)
    Object.assign(table, { columns: { ...chosen, date: chosen.date ?? [] }, isChosen: true });
  if (!table.columns) return { name, table, entries: [], warnings: [] };

  const { entries, warnings } = readTable(rows, table, openingDate(sheet, table, playedOn));
  const isExported = isExportHeader(table.described);
  for (const entry of entries) Object.assign(entry, { sheet: name, isExported });
  return { name, table, entries, warnings };
}

function sheetsToRead(sheets, names) {
  if (names) {
    const strange = names.find((name) => !sheets.some((sheet) => sheet.name === name));
    // Text has one sheet, with no name to choose it by.
    if (strange === undefined || sheets[0].name === null) {
      return sheets.filter(({ name }) => name === null || names.includes(name));
    }
    throw new ImportRefusal('INVALID_INPUT', `This file has no sheet called ${quoted(strange)}.`);
  }
  const withDoubles = sheets.filter(({ entries }) => entries.some((entry) => entry.names));
  return withDoubles.length > 0 ? withDoubles : sheets.filter(({ table }) => table.columns);
}

/** What the app needs to show a sheet, and to ask about its columns. */
const sheetView = ({ name, table, entries }, isRead) => ({
  name,
  isRead,
  rowCount: entries.length,
  columns: table.columns ?? null,
  headings: table.described.map(({ text, isMerged, values }) => ({
    text: isMerged ? '' : text,
    values: values.slice(0, SAMPLE_VALUES),
  })),
});

// "José Núñez" over "Jose Nunez", and either over "JOSE NUNEZ" or "jose nunez".
const care = (name) =>
  2 * Number(name !== name.toUpperCase() && name !== name.toLowerCase()) +
  Number(/\p{M}|[łøđıß]/iu.test(name.normalize('NFD')));

/** Lists each person once, and gives every match its four as places in that list. */
function collectNames(entries) {
  const people = new Map();
  const personCalled = remembering((name) => {
    const key = nameKey(name);
    const person = people.get(key) ?? { index: people.size, key, name, matchCount: 0 };
    if (care(name) > care(person.name)) person.name = name;
    return people.set(key, person).get(key);
  });
  const matches = entries.map(({ sheet, row, playedOn, names, sets }) => {
    const four = names.map(personCalled);
    for (const person of four) person.matchCount += 1;
    return { sheet, row, playedOn, four: four.map(({ index }) => index), sets };
  });
  return { names: [...people.values()], matches };
}

/** Says so if one sheet is mostly a copy of others, as "All years" is of each year's. */
function copyWarnings(matches) {
  const firstSheets = new Map();
  const counts = new Map();
  for (const { sheet, playedOn, four, sets } of matches) {
    const print = matchFingerprint({
      playedOn,
      teamA: four.slice(0, 2),
      teamB: four.slice(2),
      sets,
    });
    if (!firstSheets.has(print)) firstSheets.set(print, sheet);
    const count = counts.get(sheet) ?? counts.set(sheet, { all: 0, copies: 0 }).get(sheet);
    count.all += 1;
    count.copies += Number(firstSheets.get(print) !== sheet);
  }
  return [...counts]
    .filter(([, { all, copies }]) => copies * 4 > all)
    .map(
      ([sheet]) =>
        `The sheet ${quoted(sheet)} repeats matches from an earlier sheet, and they would count twice. If it is a copy, leave it out.`,
    );
}

function readChosen(chosen, options) {
  const unknown = chosen.find(({ table }) => !table.columns);
  if (unknown || chosen.length === 0) {
    throw new ImportRefusal(
      'COLUMNS_UNKNOWN',
      `No header names the two teams and the score${unknown?.name ? ` in the sheet ${quoted(unknown.name)}` : ''}. ${ONE_MATCH_PER_ROW} If it does, choose the columns.`,
    );
  }
  const entries = chosen.flatMap((sheet) => sheet.entries);
  if (entries.length > IMPORT_LIMITS.matches) throw tooManyMatches();
  if (entries.length === 0) {
    throw new ImportRefusal('INVALID_INPUT', 'There are no matches under the header.');
  }

  const { warnings, ...dates } = settleDays(entries, options);
  const { names, matches } = collectNames(entries.filter(({ problem }) => !problem));
  return {
    ...dates,
    names,
    matches,
    problems: entries
      .filter(({ problem }) => problem)
      .map(({ sheet, row, problem }) => ({ sheet, row, message: problem })),
    warnings: [
      ...new Set(chosen.flatMap((sheet) => sheet.warnings)),
      ...warnings,
      ...(chosen.length > 1 ? copyWarnings(matches) : []),
    ],
  };
}

/**
 * Turns sheets of cells into a "reading": `{ matches, names, problems, warnings, sheets, dateOrder,
 * playedOn }`. It knows nothing of the group. `options` are the import's, with the `latestDay` that
 * a match can have. Throws an ImportRefusal where the admin has to be asked.
 */
export function readSheets(grids, options) {
  const filled = grids.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new ImportRefusal('INVALID_INPUT', 'That file is empty.');
  if (!filled.some(({ rows }) => rows.some(({ cells }) => countOf(cells, Boolean) >= 3))) {
    throw new ImportRefusal(
      'INVALID_INPUT',
      `That isn’t a table with columns for two teams and a score. ${ONE_MATCH_PER_ROW}`,
    );
  }
  const all = grids.map((grid) => readSheet(grid, options));
  let chosen = [];
  const views = () => all.map((sheet) => sheetView(sheet, chosen.includes(sheet)));
  try {
    chosen = sheetsToRead(all, options.sheets);
    return { ...readChosen(chosen, options), sheets: views() };
  } catch (error) {
    if (error instanceof ImportRefusal) error.details = { ...error.details, sheets: views() };
    throw error;
  }
}
