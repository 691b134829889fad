import { plainWords } from '../names.js';

const WORDS_BY_MEANING = {
  team: 'team teams t pair pairs pairing couple side',
  player: 'player players p',
  name: 'name names',
  partner: 'partner',
  winner: 'winner winners winning won win w',
  loser: 'loser losers losing looser loosers lost l',
  first: 'home host hosts challenger challengers for',
  second:
    'away visitor visitors visiting opponent opponents opposing opp against defender defenders',
  set: 'set s',
  sets: 'sets',
  games: 'game games g',
  score: 'score scores',
  result: 'result results outcome',
  points: 'points pts',
  tiebreak: 'tb tiebreak tiebreaker tie break breaker',
  decider: 'mtb stb ctb super champions championship decider deciding',
  match: 'match',
  versus: 'v vs versus',
  date: 'date played day when week',
  filler: 'the of by who final full doubles if needed required no number',
};
const MEANINGS = new Map(
  Object.entries(WORDS_BY_MEANING).flatMap(([meaning, words]) =>
    words.split(' ').map((word) => [word, meaning]),
  ),
);

// A "mark" tells like columns apart: the A of "Team A", or the 2 of "Set 2".
const MARKS = new Map([
  ...[...'abcd123456'].map((mark) => [mark, mark]),
  ...['one two three four five', 'first second third fourth fifth'].flatMap((words) =>
    words.split(' ').map((word, index) => [word, String(index + 1)]),
  ),
]);
const SIDE_OF_MARK = { a: 'first', 1: 'first', b: 'second', 2: 'second' };

const isKnown = (word) => MEANINGS.has(word) || MARKS.has(word);

/** Splits "teamagame" into known words. Two single letters in a row would spell anything. */
function splitRun(run, afterLetter) {
  if (run === '') return [];
  for (let length = Math.min(run.length, 12); length > Number(afterLetter); length -= 1) {
    const rest = isKnown(run.slice(0, length)) && splitRun(run.slice(length), length === 1);
    if (rest) return [run.slice(0, length), ...rest];
  }
  return null;
}

const wordsOf = (text) =>
  (
    plainWords(text)
      .join(' ')
      .replace(/first ?name/, 'forename')
      .replace(/(\d)(?:st|nd|rd|th)/g, '$1')
      .match(/\d+|[^\d ]+/g) ?? []
  ).flatMap((run) => (run.length <= 24 && splitRun(run, false)) || [run]);

function parse(words) {
  const meanings = new Set(words.map((word) => MEANINGS.get(word)).filter(Boolean));
  const marks = words.map((word) => MARKS.get(word));
  // The mark after a word, or else one that opens the heading, as in "2nd set".
  function takeMark(pattern, ...wanted) {
    const at = words.findIndex((word) => wanted.includes(MEANINGS.get(word)));
    const places = at === -1 ? [] : [at + 1, ...(at === 1 ? [0] : [])];
    const place = places.find((index) => pattern.test(marks[index] ?? ''));
    return place === undefined ? undefined : marks.splice(place, 1, undefined)[0];
  }
  const teamMark = takeMark(/./, 'team');
  const setNumber = takeMark(/\d/, 'set') ?? takeMark(/\d/, 'games', 'tiebreak');
  const named = ['first', 'second', 'winner', 'loser'].find((side) => meanings.has(side));
  return {
    meanings,
    isKnown: words.length > 0 && words.every(isKnown),
    side: teamMark ? (SIDE_OF_MARK[teamMark] ?? 'third') : named,
    setNumber,
    marks: marks.filter(Boolean),
  };
}

/**
 * What a column's heading says: its `meanings`, the `side` that it belongs to, its `setNumber` and
 * its other `marks`. One with a strange word, such as "Player 1 rating", is not `isKnown`.
 */
export function readHeading(text) {
  const whole = parse(wordsOf(text));
  return { ...(whole.isKnown ? whole : parse(wordsOf(text.replace(/\(.*\)/s, '')))), text };
}

export const says = (heading, ...meanings) => meanings.some((each) => heading.meanings.has(each));

/** The side that a score column or a cell such as "B" names. */
export const sideNamedBy = ({ side, marks }) =>
  side ?? SIDE_OF_MARK[marks.find((mark) => /[ab]/.test(mark))];

export const OTHER_SIDE = { first: 'second', second: 'first', winner: 'loser', loser: 'winner' };
