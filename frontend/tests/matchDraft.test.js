import { setProblem } from '@doubles/rules';
import fc from 'fast-check';
import {
  blankSet,
  fromStoredSet,
  scoreProblem,
  toStoredSet,
  withScore,
} from '../src/utils/draftSets';
import { nextStep, swapPartners, toggleSeat } from '../src/utils/matchDraft';
import { rankText } from '../src/utils/numberText';

const tapped = (taps, set = blankSet()) =>
  taps.reduce((latest, [side, score]) => withScore(latest, side, score), set);
const score = ({ A, B }) => [A, B];

test.each([
  [[['B', 3]], [6, 3]],
  [[['A', 5]], [5, 7]],
  [[['A', 7]], [7, 6]],
  [[['A', 6]], [6, null]],
  [
    [
      ['B', 3],
      ['B', 5],
    ],
    [7, 5],
  ],
  [
    [
      ['B', 3],
      ['B', 6],
    ],
    [null, 6],
  ],
  [
    [
      ['A', 6],
      ['B', 5],
    ],
    [6, 5],
  ],
  [
    [
      ['A', 4],
      ['B', 4],
      ['A', 2],
    ],
    [2, 4],
  ],
])('taps %j give %j', (taps, expected) => {
  expect(score(tapped(taps))).toEqual(expected);
});

test('an unfinished set fills nothing in', () => {
  expect(score(tapped([['A', 2]], { ...blankSet(), status: 'unfinished' }))).toEqual([2, null]);
});

test('whatever the form fills in is a possible score, and a tapped score is never overwritten', () => {
  const taps = fc.array(fc.tuple(fc.constantFrom('A', 'B'), fc.nat(15)), { minLength: 1 });
  fc.assert(
    fc.property(fc.boolean(), taps, (isTiebreak, anyTaps) => {
      const made = anyTaps.map(([side, points]) => [side, isTiebreak ? points : points % 8]);
      const set = tapped(made, blankSet(isTiebreak));
      const lastTaps = Object.fromEntries(made);
      expect(set).toMatchObject(lastTaps);
      if (Object.keys(lastTaps).length === 1) expect(scoreProblem(set)).toBeNull();
    }),
    { seed: 1516 },
  );
});

test('a stored tiebreak goes through the form unchanged', () => {
  const stored = { gamesA: 6, gamesB: 7, status: 'completed', matchTiebreak: [12, 14] };
  expect(setProblem(stored, true)).toBeNull();
  expect(toStoredSet(fromStoredSet(stored))).toEqual(stored);
});

test('swapping visits all three pairings', () => {
  const once = swapPartners(['a', 'b', 'c', 'd']);
  const twice = swapPartners(once);
  expect([once[1], twice[1], swapPartners(twice)[1]]).toEqual(['c', 'd', 'b']);
});

test('a seat is never given twice, and a full court takes nobody else', () => {
  expect(toggleSeat(['a', null, 'c', null], 'b')).toEqual(['a', 'b', 'c', null]);
  expect(toggleSeat(['a', null, 'c', null], 'c')).toEqual(['a', null, null, null]);
  expect(toggleSeat(['a', 'b', 'c', 'd'], 'e')).toEqual(['a', 'b', 'c', 'd']);
});

test('a half-entered set stops a save, and an untouched one does not', () => {
  const seats = ['a', 'b', 'c', 'd'];
  const won = tapped([['B', 3]]);
  expect(nextStep({ seats, sets: [won, tapped([['A', 6]])] })).toBe(
    'Set 2 needs both teams’ scores',
  );
  expect(nextStep({ seats, sets: [won, blankSet()] })).toBeNull();
});

test('ranks read as English ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 111, 122].map(rankText).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 111th 122nd',
  );
});
