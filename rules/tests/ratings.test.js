import fc from 'fast-check';
import {
  explainResult,
  flipSet,
  foldRatings,
  pairAverage,
  playersOf,
  positionOf,
  ratingText,
  signedText,
  toTenths,
} from '../src/index.js';
import { LOSS, PLAYERS, WIN, anyMatches, forAll, resultsOf } from './generators.js';

const ratingsAfter = (matches) => PLAYERS.map(foldRatings(resultsOf(matches)).ratingOf);

test.each([
  ['a win', [WIN], 1516],
  ['two wins', [WIN, WIN], 1530.5],
  ['win, win, loss', [WIN, WIN, LOSS], 1511.7],
  ['win, loss', [WIN, LOSS], 1498.5],
  ['a win, then an earlier loss', [WIN, { ...LOSS, playedOn: '2025-03-03' }], 1501.5],
])('%s gives the right rating', (_name, matches, rating) => {
  expect(ratingsAfter(matches)[0]).toBe(rating);
});

test('ratings always sum to 1500 times the number of players', () => {
  forAll(anyMatches, (matches) => {
    const total = ratingsAfter(matches).reduce((sum, rating) => sum + toTenths(rating), 0);
    expect(total).toBe(15_000 * PLAYERS.length);
  });
});

test('it makes no difference which team is called A', () => {
  forAll(anyMatches, (matches) => {
    const swapped = matches.map((match) => ({
      ...match,
      players: [...match.players].reverse(),
      sets: match.sets.map(flipSet),
    }));
    expect(ratingsAfter(swapped)).toEqual(ratingsAfter(matches));
  });
});

test('each change starts where the last one ended, and its explanation gives its size', () => {
  forAll(anyMatches, (matches) => {
    const results = resultsOf(matches);
    const fold = foldRatings(results);
    const current = Object.fromEntries(PLAYERS.map((id) => [id, 1500]));
    results.forEach((result, position) => {
      expect(positionOf(results, result)).toBe(position);
      const { setsA, setsB } = result.tally;
      const before = playersOf(result).map((id) => current[id]);
      const changes = fold.changesAt(position);
      expect(changes.map((change) => change.before)).toEqual(setsA === setsB ? [] : before);
      if (setsA === setsB) return;

      const [a, b] = [before.slice(0, 2), before.slice(2)];
      const gain = setsA > setsB ? explainResult(a, b).points : -explainResult(b, a).points;
      expect(changes[0].after - changes[0].before).toBeCloseTo(gain, 6);
      for (const { userId, after } of changes) current[userId] = after;
    });
    expect(PLAYERS.map(fold.ratingOf)).toEqual(Object.values(current));
  });
});

test('resuming from an earlier fold gives the same as starting afresh', () => {
  forAll(anyMatches, anyMatches, fc.nat(12), (first, second, dropped) => {
    const old = resultsOf(first);
    const results = [...old.slice(0, Math.max(0, old.length - dropped)), ...resultsOf(second)];
    const figuresOf = (fold) => [
      PLAYERS.map(fold.ratingOf),
      results.map((_, at) => fold.changesAt(at)),
    ];
    const earlier = foldRatings(old);
    expect(figuresOf(foldRatings(results, earlier))).toEqual(figuresOf(foldRatings(results)));
    expect(PLAYERS.map(earlier.ratingOf)).toEqual(ratingsAfter(first));
  });
});

test('figures are written without noise', () => {
  expect([1516, 1530.5, 1500.1 + 0.2].map(ratingText)).toEqual(['1516', '1530.5', '1500.3']);
  expect([14.1, -3, 0, -0.01].map(signedText)).toEqual(['+14.1', '−3', '0', '0']);
  expect(pairAverage([1500.1, 1500.2])).toBe(1500.15);
});
