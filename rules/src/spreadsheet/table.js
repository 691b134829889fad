import { nameKey, tidyName } from '../names.js';
import { matchWinner } from '../sets.js';
import { ONE_MATCH_PER_ROW, cellsAt, countOf, isBlank, remembering } from './cells.js';
import { isWholeDate, readDate } from './dateCells.js';
import { SET_NOTES, isExportHeader, unescapeFormula } from './exportTables.js';
import { looksLikeHeader, tableAt } from './header.js';
import { says } from './headings.js';
import { WALKOVER, WALKOVER_WORD, readScore } from './scoreCells.js';
import { markOf } from './scoreColumns.js';
import { isName, readTeam } from './teamCells.js';
import { settleWinners } from './winners.js';

// An "entry" is a row that tries to be a match: { row, cells, names, sets, when, problem }.
// `when` is { text, date }, from its own date cell or the one above.

export const SAME_PLAYER_TWICE = 'The same player is in this match twice. It needs four players.';
const SPREAD_OUT = `This match is spread over several rows. ${ONE_MATCH_PER_ROW}`;
const DITTO = /^(?:["“”〃]|''|ditto|same)$/i;
const JOIN = '\0';

const dateIn = (text) => ({ text, date: readDate(text) });

/** The date of a row that holds nothing else, as clubs write above each night's matches. */
export function loneDate(cells) {
  const filled = cells.filter(Boolean);
  const when = filled.length === 1 && dateIn(filled[0]);
  const { date } = when;
  return date?.namesMonth || (isWholeDate(date) && !date.isSerial) ? when : null;
}

function teamReader({ described }) {
  if (!isExportHeader(described)) return remembering((cells) => readTeam(cells.split(JOIN)));
  // These are players' own names, however odd they look.
  return remembering((text) => {
    const cells = text.split(JOIN);
    const names = cells.map((cell) => tidyName(unescapeFormula(cell))).filter(Boolean);
    return names.length === 2 ? { names } : readTeam(cells);
  });
}

function scoreReader({ described, columns: { score } }) {
  const marks = score.map((index) => markOf(described[index]));
  const notes = score.map((index) => {
    const note = `set ${described[index]?.setNumber} note`;
    return described.findIndex(({ text }) => text.toLowerCase() === note);
  });
  const read = remembering((text) => {
    const cells = text.split(JOIN);
    const noted = cells.splice(score.length).map((note) => SET_NOTES.get(note.toLowerCase()));
    return readScore(
      cells,
      marks.map((mark, index) => noted[index] ?? mark),
    );
  });
  return (row) => read(cellsAt(row, [...score, ...notes]).join(JOIN));
}

// Leagues enter a walkover as 6-0 6-0, and say so in another column.
const isWalkover = ({ cells }, sets, players) =>
  ['gamesA', 'gamesB'].some((games) => sets.every((set) => set[games] === 0)) &&
  cells.some((cell, index) => !players.includes(index) && WALKOVER_WORD.test(cell));

/** Gives a function from a row to its entry, or to null for a note, a total or a heading. */
function rowReader(table) {
  const { teamA, teamB } = table.columns;
  const players = [...teamA, ...teamB];
  const [teamIn, scoreIn, keyOf] = [teamReader(table), scoreReader(table), remembering(nameKey)];
  return (row) => {
    const score = scoreIn(row);
    const [a, b] = [teamA, teamB].map((team) => teamIn(cellsAt(row, team).join(JOIN)));
    const names = a.names && b.names && [...a.names, ...b.names];
    const nameCount = names ? 4 : countOf(cellsAt(row, players), isName);
    if (!score.sets && nameCount < 2) return null;

    const entry = { row: row.number, cells: row.cells, names, sets: score.sets, nameCount };
    if (score === WALKOVER || (score.sets && isWalkover(row, score.sets, players))) {
      return { ...entry, problem: WALKOVER.problem };
    }
    if (!names) return { ...entry, problem: a.problem ?? b.problem };
    const isFour = new Set(names.map(keyOf)).size === 4;
    return { ...entry, problem: isFour ? score.problem : SAME_PLAYER_TWICE };
  };
}

/** Finds matches that have a row for each set, which would otherwise count once for each. */
function refuseSpreadMatches({ described, columns }, entries) {
  const counter = described.find(
    (column) =>
      column.isKnown &&
      says(column, 'set') &&
      !column.setNumber &&
      column.kind === 'games' &&
      !columns.score.includes(column.index),
  );
  const setOf = ({ cells }) => Number(cells[counter.index]);
  entries.slice(1).forEach((entry, index) => {
    const above = entries[index];
    const onlyHasScore = entry.nameCount === 0 && entry.row === above.row + 1;
    const isNextSet =
      counter &&
      setOf(entry) === setOf(above) + 1 &&
      entry.when?.text === above.when?.text &&
      String(entry.names) === String(above.names);
    if (onlyHasScore || isNextSet) above.problem = entry.problem = SPREAD_OUT;
  });
}

/** The heading of a column that was left out, but that would decide matches which have no winner. */
function unreadDecider({ described, columns: { score } }, entries) {
  const next = Math.max(...score) + 1;
  const extra = described[score[0]]?.kind === 'games' ? [next, next + 1] : [next];
  const decides = (entry) => {
    const { sets } = readScore(cellsAt(entry, [...score, ...extra]));
    return sets && matchWinner(sets) !== 'none';
  };
  const level = entries.filter(({ sets }) => matchWinner(sets) === 'none').slice(0, 50);
  return countOf(level, decides) * 2 > level.length ? described[next].text : null;
}

function finish(table, entries, warnings) {
  refuseSpreadMatches(table, entries);
  const sound = entries.filter(({ problem }) => !problem);
  const unread = unreadDecider(table, sound);
  if (unread !== null) {
    warnings.push(
      `The column after the score${unread && ` (“${unread}”)`} seems to hold a deciding set. If it does, add it to the score’s columns.`,
    );
  }
  settleWinners(table, sound);
  return entries;
}

/**
 * Reads the rows under a header as `{ entries, warnings }`. A different header further down starts
 * another table, unless the columns are the admin's own (`isChosen`). `when` dates the first rows.
 */
export function readTable(rows, firstTable, when) {
  const [finished, warnings] = [[], []];
  const whenOf = remembering(dateIn);
  let [table, read, entries] = [firstTable, rowReader(firstTable), []];
  let header = String(rows[table.bodyAt - 1]?.cells);

  for (let at = table.bodyAt; at < rows.length; at += 1) {
    const row = rows[at];
    const entry = read(row);
    const isRepeat = !entry?.sets && String(row.cells) === header;
    if (isRepeat || (!entry?.sets && looksLikeHeader(row))) {
      const next = !isRepeat && !table.isChosen && tableAt(rows.slice(at, at + 200), 0);
      if (!next) continue;
      finished.push(finish(table, entries, warnings));
      [table, read, entries] = [next, rowReader(next), []];
      at += next.bodyAt - 1;
      header = String(rows[at].cells);
      continue;
    }

    const [text = ''] = cellsAt(row, table.columns.date);
    // A note in the date column leaves the date as it was, unless it may have meant another.
    const setsDate = !isBlank(text) && !DITTO.test(text) && (entry || /\d/.test(text));
    if (setsDate) when = whenOf(text);
    else if (!entry) when = loneDate(row.cells) ?? when;
    if (entry) entries.push({ ...entry, when, hasDateColumn: table.columns.date.length > 0 });
  }
  return { entries: [...finished, finish(table, entries, warnings)].flat(), warnings };
}
