import fc from 'fast-check';
import {
  flipSet,
  gamesThatBeat,
  hasUnfinishedSet,
  matchFingerprint,
  matchWinner,
  scoreText,
  setProblem,
  tallySets,
  tiebreakSet,
} from '../src/index.js';
import {
  FINAL_SCORES,
  anyMatch,
  anySets,
  anyUnfinishedSet,
  completed,
  forAll,
  unfinished,
} from './generators.js';

const GAMES = [0, 1, 2, 3, 4, 5, 6, 7];
const everyScore = GAMES.flatMap((a) => GAMES.map((b) => [a, b]));

test('exactly fourteen scores complete a set, and any score can be unfinished', () => {
  const allowed = everyScore
    .map((games) => completed(...games))
    .filter((set) => !setProblem(set, true));
  expect(new Set(allowed)).toEqual(new Set(FINAL_SCORES));
  expect(everyScore.filter((games) => setProblem(unfinished(...games), true))).toEqual([]);
  expect(setProblem(completed(4, 2), true)).toMatch(/4–2.*unfinished/);
});

test('a loser’s games fill in a winning score', () => {
  expect(GAMES.map(gamesThatBeat)).toEqual([6, 6, 6, 6, 6, 7, null, null]);
});

test('a match tiebreak ends exactly where playing it point by point can', () => {
  const reachable = new Set();
  for (const target of [7, 10]) {
    for (let loser = 0; loser < 30; loser += 1)
      reachable.add(`${Math.max(target, loser + 2)}-${loser}`);
  }
  forAll(fc.nat(15), fc.nat(15), (a, b) => {
    const isFinal = reachable.has(`${a}-${b}`) || reachable.has(`${b}-${a}`);
    expect(setProblem(tiebreakSet(a, b), true) === null).toBe(isFinal);
  });
});

test('a match tiebreak comes last and agrees with its 7–6', () => {
  expect(setProblem(tiebreakSet(10, 8), false)).toMatch(/last set/);
  expect(setProblem({ ...completed(6, 7), matchTiebreak: [10, 8] }, true)).toMatch(/7–6/);
  expect(setProblem({ ...unfinished(7, 6), matchTiebreak: [10, 8] }, true)).toMatch(/completed/);
});

test.each([
  ['6–4, 3–6, [10–8]', [completed(6, 4), completed(3, 6), tiebreakSet(10, 8)], 'A', [2, 1, 10, 10]],
  ['6–3, 4–6', [completed(6, 3), completed(4, 6)], 'none', [1, 1, 10, 9]],
  ['6–3, 2–5 unfinished', [completed(6, 3), unfinished(2, 5)], 'A', [1, 0, 6, 3]],
  ['4–4 unfinished', [unfinished(4, 4)], 'none', [0, 0, 0, 0]],
])('%s', (text, sets, winner, [setsA, setsB, gamesA, gamesB]) => {
  expect(scoreText(sets)).toBe(text);
  expect(matchWinner(sets)).toBe(winner);
  expect(tallySets(sets)).toEqual({ setsA, setsB, gamesA, gamesB });
  expect(hasUnfinishedSet(sets)).toBe(text.includes('unfinished'));
});

test('an unfinished set changes no figure', () => {
  forAll(anySets, anyUnfinishedSet, (sets, extra) => {
    expect(tallySets([extra, ...sets])).toEqual(tallySets(sets));
  });
});

test('the other team sees the mirror image', () => {
  forAll(anySets, (sets) => {
    const flipped = sets.map(flipSet);
    expect(matchWinner(flipped)).toBe({ A: 'B', B: 'A', none: 'none' }[matchWinner(sets)]);
    expect(scoreText(flipped)).toBe(scoreText(sets, 'B'));
    expect(flipped.map(flipSet)).toEqual(sets);
  });
});

test('a fingerprint ignores who is listed first, but not the day, partners or score', () => {
  forAll(anyMatch, ({ players: [p, q, r, s], playedOn, sets }) => {
    const match = { playedOn, teamA: [p, q], teamB: [r, s], sets };
    const sameAfter = (changes) =>
      matchFingerprint({ ...match, ...changes }) === matchFingerprint(match);
    expect(sameAfter({ teamA: [s, r], teamB: [q, p], sets: sets.map(flipSet) })).toBe(true);
    expect(sameAfter({ playedOn: '2020-01-01' })).toBe(false);
    expect(sameAfter({ teamA: [p, r], teamB: [q, s] })).toBe(false);
    expect(sameAfter({ sets: [completed(6, 0), ...sets] })).toBe(false);
  });
});
