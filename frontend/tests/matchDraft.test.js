import { setProblem } from '@doubles/rules';
import fc from 'fast-check';
import { benchOf } from '../src/utils/bench';
import { joinRound, roundQuestion, seatingIn } from '../src/utils/draftRound';
import {
  blankSet,
  fromStoredSet,
  isLevel,
  scoreProblem,
  toStoredSet,
  withScore,
  withStatus,
} from '../src/utils/draftSets';
import { nextStep, swapPartners, teamsOf, toggleSeat } from '../src/utils/matchDraft';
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

test('after an unfinished set, only a score short of six marks the next one unfinished', () => {
  const statusAfter = (taps, set = blankSet()) =>
    taps.reduce(
      (latest, [side, games]) => withScore(latest, side, games, { afterUnfinished: true }),
      set,
    ).status;
  const fourThree = [
    ['A', 4],
    ['B', 3],
  ];
  expect(statusAfter(fourThree)).toBe('unfinished');
  expect(statusAfter([['B', 3]])).toBe('completed');
  expect(statusAfter([...fourThree, ['A', 6]])).toBe('completed');
  expect(
    statusAfter([
      ['A', 6],
      ['B', 5],
    ]),
  ).toBe('completed');
  expect(statusAfter(fourThree, withStatus(blankSet(), 'completed'))).toBe('completed');
  expect(tapped(fourThree).status).toBe('completed');
});

test('marking a set unfinished drops the winning score that the form guessed', () => {
  expect(score(withStatus(tapped([['B', 3]]), 'unfinished'))).toEqual([null, 3]);
});

test('sets are level only when all are completed and shared', () => {
  const [won, lost] = [tapped([['B', 3]]), tapped([['A', 3]])];
  expect(isLevel([won, lost, blankSet()])).toBe(true);
  for (const sets of [[blankSet()], [won], [won, won], [won, lost, tapped([['A', 6]])]]) {
    expect(isLevel(sets)).toBe(false);
  }
});

test('the bench holds everyone who is expected, in an order that playing does not change', () => {
  const players = Array.from({ length: 40 }, (_, order) => ({
    id: order,
    label: `Player ${order + 10}`,
    active: true,
    order,
  }));
  const someIds = fc.uniqueArray(fc.nat(39));
  fc.assert(
    fc.property(someIds, someIds, (listedIds, presentIds) => {
      const bench = benchOf(players, { listedIds, presentIds }).map(({ id }) => id);
      expect(bench).toEqual(expect.arrayContaining([...listedIds, ...presentIds]));
      expect(bench).toEqual([...bench].sort((a, b) => a - b));
      const played = bench.slice(-4);
      const later = players.map((player) =>
        played.includes(player.id) ? { ...player, lastPlayedOn: '2027-01-06' } : player,
      );
      const next = benchOf(later, { listedIds, presentIds: [...presentIds, ...played] });
      expect(next.map(({ id }) => id)).toEqual(bench);
    }),
    { seed: 1516 },
  );
});

describe('a tournament round', () => {
  const round = {
    id: 'semi',
    teamA: ['a', 'b'],
    teamB: ['c', 'd'],
    teamIndexA: 0,
    teamIndexB: 3,
    awardedTo: null,
  };
  const set = (gamesA, gamesB, status = 'completed') => ({ gamesA, gamesB, status });
  const choices = (seats, ...sets) =>
    roundQuestion(round, { ...teamsOf([...seats]), sets })?.choices;

  test('knows its pairs on either side, with substitutes, but not with partners swapped', () => {
    expect(seatingIn(round, [...'dcba'])).toEqual({ A: 3, B: 0, substitutes: [] });
    expect(seatingIn(round, [...'axcy'])).toEqual({ A: 0, B: 3, substitutes: ['x', 'y'] });
    expect(seatingIn(round, [...'acbd'])).toBeNull();
    expect(seatingIn(round, [...'xycd'])).toBeNull();
  });

  test('asks who goes through only when the score does not say', () => {
    expect(choices('abcd', set(6, 3))).toBeUndefined();
    expect(choices('abcd', set(6, 4), set(4, 6))).toBeUndefined();
    expect(choices('abcd', set(6, 3), set(2, 1, 'unfinished'))).toEqual([0, 3]);
    expect(choices('abcd', set(4, 4, 'unfinished'))).toEqual([0, 3, null]);
    expect(choices('cxab', set(6, 3))).toEqual([3, null]);
  });

  test('is joined without turning a score round', () => {
    expect(joinRound(round, [...'dcba']).seats).toEqual([...'dcba']);
    expect(joinRound(round, ['c', 'x', 'a', null]).seats).toEqual([...'cdab']);
  });
});

test('ranks read as English ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 111, 122].map(rankText).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 111th 122nd',
  );
});
