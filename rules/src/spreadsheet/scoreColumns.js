import { matchWinner } from '../sets.js';
import { cellsAt } from './cells.js';
import { OTHER_SIDE, says, sideNamedBy } from './headings.js';
import { IN_TIEBREAK_COLUMN, readScore } from './scoreCells.js';

const isTiebreak = (column) => says(column, 'tiebreak', 'decider');
const numberOf = (column) => column.setNumber ?? column.marks.find((mark) => /\d/.test(mark));
const bySetNumber = (a, b) => numberOf(a) - numberOf(b) || 0;

/** What a column's heading says about its cells, as `readScore` takes it. */
export function markOf(column) {
  if (!column || !isTiebreak(column) || says(column, 'set')) return undefined;
  if (says(column, 'match', 'decider')) return /decid/i.test(column.text) ? undefined : 'tiebreak';
  return IN_TIEBREAK_COLUMN;
}

/** The columns for a match tiebreak: those that do not give the points of one of the `sets`. */
function decidersAfter(sets, columns) {
  const numbers = new Set(sets.map(numberOf));
  const isForASet = (column) => column.setNumber && numbers.has(column.setNumber);
  const tiebreaks = columns.filter((column) => isTiebreak(column) && !isForASet(column));
  const named = tiebreaks.filter((column) => says(column, 'match', 'decider'));
  if (named.length > 0) return named;
  // A "TB" beside the first set is that set's, and so is its twin beside the second.
  const isAfterFirst = (column) => column.index > sets[0].index;
  const isBeforeLast = (column) => column.index < sets.at(-1).index;
  const followEachSet = tiebreaks.some(
    (column) => isAfterFirst(column) && isBeforeLast(column) && !sideNamedBy(column),
  );
  return followEachSet ? [] : tiebreaks;
}

/** Puts team A's column first. Winners' and losers' games beside plain teams stay winners first. */
function inTeamOrder(pair, teamA) {
  const side = sideNamedBy(pair[0]);
  if (!side) return teamA.isOnRight ? [pair[1], pair[0]] : pair;
  const sideOfA = teamA.side ?? 'first';
  const isResult = (each) => each === 'winner' || each === 'loser';
  const leading = isResult(side) && !isResult(sideOfA) ? 'winner' : sideOfA;
  return side === OTHER_SIDE[leading] ? [pair[1], pair[0]] : pair;
}

/** Groups columns of games into sets, two to each. Gives null if they do not pair up. */
function paired(columns, teamA) {
  const bySet = new Map();
  const turns = new Map();
  const isOnePair = columns.length === 2 && !columns.some((column) => says(column, 'set'));
  const nextTurn = (side) => turns.set(side, (turns.get(side) ?? -1) + 1).get(side);
  const hasSides = new Set(columns.map(sideNamedBy)).size > 1;
  for (const column of columns) {
    const turn = hasSides ? nextTurn(sideNamedBy(column)) : nextTurn() >> 1;
    const set = isOnePair ? 0 : (numberOf(column) ?? `turn ${turn}`);
    bySet.set(set, [...(bySet.get(set) ?? []), column]);
  }
  const pairs = [...bySet.values()].sort(([a], [b]) => bySetNumber(a, b));
  return pairs.every((pair) => pair.length === 2)
    ? pairs.flatMap((pair) => inTeamOrder(pair, teamA))
    : null;
}

// A table may count several things, such as games in each set and points for the night.
function familyOf(column) {
  if (says(column, 'set') || (says(column, 'sets') && numberOf(column) && column.side))
    return 'set';
  if (says(column, 'sets', 'date')) return null;
  const counted = ['games', 'score', 'result', 'points'].find((word) => says(column, word));
  const isWinnerColumn = says(column, 'winner') && !numberOf(column);
  return counted ?? (sideNamedBy(column) && !isWinnerColumn ? 'side' : null);
}

function pairedGuesses(columns, teamA) {
  const numeric = columns.filter(
    ({ kind, isMerged }) => kind === 'games' || (kind === 'empty' && !isMerged),
  );
  return ['set', 'games', 'score', 'result', 'side', 'points'].map((family) => {
    const members = numeric.filter((column) => familyOf(column) === family && !isTiebreak(column));
    // A last set that nobody played may have lost the second column under its heading.
    const isUsed = (column) =>
      members.some((other) => numberOf(other) === numberOf(column) && other.kind === 'games');
    const sets = paired(members, teamA) ?? paired(members.filter(isUsed), teamA);
    if (!sets?.length) return null;
    const deciders = decidersAfter(sets, numeric).filter(({ kind }) => kind === 'games');
    return [...sets, ...(paired(deciders, teamA) ?? [])];
  });
}

function textGuesses(columns) {
  const text = columns.filter(
    (column) =>
      column.kind !== 'games' &&
      (!column.isMerged || column.kind === 'other') &&
      !['second', 'loser'].includes(sideNamedBy(column)),
  );
  const withDeciders = (sets) => sets.length > 0 && [...sets, ...decidersAfter(sets, text)];
  const plain = text.filter((column) => !isTiebreak(column));
  const named = plain.filter((column) => says(column, 'set', 'sets', 'games', 'score', 'result'));
  const numbered = (word) =>
    named
      .filter((column) => says(column, word) && numberOf(column) && column.kind !== 'names')
      .sort(bySetNumber);
  const alone = named.filter((column) => !column.isMerged && !numberOf(column));
  // "Score" merged across a cell for each set.
  const spread = (first) =>
    named.filter(({ text: label, isMerged, index }) =>
      isMerged ? label === first.text : index === first.index,
    );
  return [
    ...['set', 'games', 'score'].map(numbered),
    ...alone.map((column) => [column]),
    ...alone.map(spread),
  ].map(withDeciders);
}

/**
 * The numbers of the columns that hold the score, or null. `teamA` is that team's first
 * column, with whether it `isOnRight` of the other team.
 */
export function guessScoreColumns(described, teamA, sample) {
  const known = described.filter(({ isKnown }) => isKnown);
  const guesses = [...textGuesses(known), ...pairedGuesses(known, teamA)].filter(Boolean);
  // Of "Sets" and "Score", the real score is the one that reads as tennis.
  const ranked = guesses.map((guess) => {
    const score = guess.map(({ index }) => index);
    const marks = guess.map(markOf);
    const merit = (row) => {
      const { sets } = readScore(cellsAt(row, score), marks);
      return sets ? sets.length + (matchWinner(sets) === 'none' ? 0 : 10) : 0;
    };
    const isFilled = guess.some(({ kind }) => kind !== 'empty');
    return { score, merit: sample.reduce((sum, row) => sum + merit(row), Number(isFilled)) };
  });
  return ranked.sort((a, b) => b.merit - a.merit)[0]?.score ?? null;
}
