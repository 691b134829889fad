import { LIMITS } from '../limits.js';
import { setProblem, tallySets, tiebreakSet } from '../sets.js';
import { isBlank, quoted } from './cells.js';
import { readDate } from './dateCells.js';

// A "score" is two numbers as they were written, { a, b, mark }. The mark says how:
// 'tiebreak' or 'unfinished' when the file says so outright, or one of these for a tiebreak's
// points, which may belong to a set or to the match.
const JOINED = 'joined'; // 7-6(7-4)
const APART = 'apart'; // 7-6 (7-4)
export const IN_TIEBREAK_COLUMN = 'column';

export const NO_SCORE = { problem: 'This match has no score.', isMissing: true };
export const WALKOVER = { problem: 'This is a walkover, so there is no score to record.' };
export const WALKOVER_WORD =
  /\b(?:w\s?[/.]?\s?o|walk[\s-]?over|forfeit(?:ed)?|default(?:ed)?|bye|no[\s-]?show)\b/i;

// The games stand as they were when play stopped, so these words change nothing.
const REMARK =
  /[([]?(?<![a-z])(?:ret(?:ired|'?d)?|unfinished|unf|abandoned|abd|dnf|incomplete|inc|rain|time)\b\.?[)\]]?/g;
const TIEBREAK_WORD =
  /(?<![a-z])(?:(?:match|super) )?(?:[msc]?tb|tie[ -]?break(?:er)?)(?![a-z]):? ?/g;
const NEXT_SCORE = /([\s,;/|&.-]*)([([]?) ?(\d{1,2}) ?[-/:] ?(\d{1,2})(?!\d) ?([)\]]?)/y;
const GAMES = /^([([]?)(\d{1,2})(?:[.,]0+)?[)\]]?(?: ?\(\d{1,2}\))?$/;

const tidy = (text) =>
  text
    .replace(/[⁰¹²³⁴-⁹]+/g, '($&)')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s+/g, ' ')
    .replace(/^'|^="|"$/g, '');

export const isGames = (text) => GAMES.test(tidy(text));

function wasTurnedIntoDate(text) {
  const date = readDate(text);
  if (date && (!date.isPartial || date.namesMonth)) return true;
  return /^(?:0\d[-/]\d\d?|\d\d?:0\d|\d\d?:\d\d:\d\d)(?: [ap]m)?$/i.test(text);
}

const turnedIntoDate = (text) => ({
  problem: `The spreadsheet turned this score into a date or time, ${quoted(text)}. Format the column as text, and type the score again.`,
});

/** "1-0(8)" is how leagues write a match tiebreak, with the loser's points. */
const withBothPoints = (_, won, points) =>
  `${won}(${Math.max(10, Number(points) + 2)}-${Number(points)})`;

function scoresInText(cell) {
  const text = tidy(cell)
    .replace(REMARK, ' ')
    .replace(TIEBREAK_WORD, '')
    .replace(/\b(1-0|0-1) ?[([](\d{1,2})[)\]]/, withBothPoints)
    .replace(/(?<=[67]) ?[([]\d{1,2}[)\]]/g, '')
    .replace(/[\s,;.*]+$/, '')
    // "2-1 (6-4, 3-6, 6-2)" gives the sets won, and then the sets.
    .replace(/^(?:[0-3] ?[-:] ?[0-3] )?\((\d+[-/:]\d+[ ,;]+\d.*)\)$/, '$1')
    // "63 76" leaves out the dashes.
    .replace(/^(?:6[0-47]|7[56]|[0-47]6|57)(?:,? (?:6[0-47]|7[56]|[0-47]6|57))+$/, (sets) =>
      sets.replace(/(\d)(\d)/g, '$1-$2'),
    );

  const scores = [];
  for (let at = 0; at < text.length; at = NEXT_SCORE.lastIndex) {
    NEXT_SCORE.lastIndex = at;
    const [whole, , opens, a, b, closes] = NEXT_SCORE.exec(text) ?? [];
    if (!whole || Boolean(opens) !== Boolean(closes)) return null;
    const isJoined = whole.startsWith(opens) && /\d/.test(text[at - 1] ?? '');
    const mark = opens === '[' ? 'tiebreak' : opens && (isJoined ? JOINED : APART);
    scores.push({ a: Number(a), b: Number(b), mark, isBracketed: Boolean(opens) });
  }
  return scores;
}

const high = ({ a, b }) => Math.max(a, b);
const wentToTiebreak = ({ a, b }) => a + b === 13 && Math.abs(a - b) === 1;

function plainSet({ a, b, mark }) {
  const set = { gamesA: a, gamesB: b, status: 'completed' };
  return mark === 'unfinished' || setProblem(set) ? { ...set, status: 'unfinished' } : set;
}

/** Whether these sets leave the match at one or two sets all. */
function needDecider(scores) {
  const { setsA, setsB } = tallySets(scores.map(plainSet));
  return setsA > 0 && setsA === setsB && setsA + setsB === scores.length;
}

/** The scores so far, with a tiebreak's `points` taken into account. Null if they could be two things. */
function withPoints(scores, points, isLast) {
  const [earlier, last] = [scores.slice(0, -1), scores.at(-1)];
  const asDecider = { ...points, mark: 'tiebreak' };
  if (!last) return [asDecider];
  if (last.a + last.b === 1 && needDecider(earlier)) {
    const [more, fewer] = [high(points), Math.min(points.a, points.b)];
    return [...earlier, { ...asDecider, a: last.a ? more : fewer, b: last.a ? fewer : more }];
  }
  if (last.a === 6 && last.b === 6 && !setProblem(tiebreakSet(points.a, points.b), true)) {
    return [...earlier, points.a > points.b ? { a: 7, b: 6 } : { a: 6, b: 7 }];
  }

  const owners = points.mark === IN_TIEBREAK_COLUMN ? scores : [last];
  if (!owners.some(wentToTiebreak)) return [...scores, asDecider];
  if (!isLast || !needDecider(scores)) return scores;
  if (points.mark === JOINED && (high(points) < 10 || points.a > points.b === last.a > last.b)) {
    return scores;
  }
  return points.mark === 'tiebreak' || high(points) >= 10 ? [...scores, asDecider] : null;
}

function setsFrom(written) {
  // Forms and formulas fill the sets that were not played with noughts.
  const played = written.filter(({ a, b, mark }) => a + b > 0 || mark === 'unfinished');
  let scores = [];
  for (const score of played) {
    const isPoints = score.isBracketed || score.mark === IN_TIEBREAK_COLUMN;
    scores = isPoints ? withPoints(scores, score, score === played.at(-1)) : [...scores, score];
    if (!scores) {
      return {
        problem: `${score.a}–${score.b} could be a set’s tiebreak or a match tiebreak. Write a set’s like 7-6(4), and a match tiebreak like [10-8].`,
      };
    }
  }
  if (scores.length === 0) return NO_SCORE;
  if (scores.length > LIMITS.setsPerMatch) {
    return { problem: `This has ${scores.length} sets. A match has 1 to ${LIMITS.setsPerMatch}.` };
  }

  const sets = [];
  for (const [index, score] of scores.entries()) {
    const isLast = index === scores.length - 1;
    const isLong = high(score) > LIMITS.gamesPerSet;
    const isTiebreak =
      score.mark === 'tiebreak' || (isLong && isLast && needDecider(scores.slice(0, -1)));
    if (isLong && !isTiebreak) {
      return {
        problem: `A set can’t reach ${score.a}–${score.b}. Each team has 0 to ${LIMITS.gamesPerSet} games, and a match tiebreak goes in brackets, like [10-8].`,
      };
    }
    const set = isTiebreak ? tiebreakSet(score.a, score.b) : plainSet(score);
    const problem = setProblem(set, isLast);
    if (problem) return { problem };
    sets.push(set);
  }
  return { sets };
}

function scoresInPairs(cells, marks) {
  const scores = [];
  for (let at = 0; at < cells.length; at += 2) {
    const [a, b] = cells.slice(at, at + 2).map((cell) => GAMES.exec(tidy(cell)));
    if (!a !== !b) return { problem: `Set ${at / 2 + 1} has the games of only one team.` };
    const mark = a?.[1] ? 'tiebreak' : marks[at];
    if (a) scores.push({ a: Number(a[2]), b: Number(b[2]), mark });
  }
  return setsFrom(scores);
}

/**
 * Reads a row's score cells as `{ sets }` or `{ problem }`. They hold either text such as
 * "6-4 6-2", or two numbers for each set. `marks` is what the table says about each cell.
 */
export function readScore(cells, marks = []) {
  const filled = cells.filter((cell) => !isBlank(cell));
  if (filled.some((cell) => WALKOVER_WORD.test(cell))) return WALKOVER;
  if (cells.length % 2 === 0 && filled.every(isGames)) return scoresInPairs(cells, marks);

  const scores = [];
  for (const [index, cell] of cells.entries()) {
    if (isBlank(cell)) continue;
    if (wasTurnedIntoDate(cell)) return turnedIntoDate(cell);
    const found = scoresInText(cell);
    if (!found) {
      return { problem: `${quoted(filled.join(' '))} isn’t a score. Write it like 6-4 3-6 10-8.` };
    }
    scores.push(...found.map((score) => ({ ...score, mark: marks[index] ?? score.mark })));
  }
  return setsFrom(scores);
}
