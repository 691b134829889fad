import fc from 'fast-check';
import {
  addDays,
  dayOf,
  foldRatings,
  ratedResultsOn,
  standingsOf,
  toTenths,
} from '../src/index.js';
import { LOSS, WIN, anyMatches, completed, forAll, resultsOf, unfinished } from './generators.js';

// Crowded on to three days, so that each has several matches.
const crowded = anyMatches.map((matches) =>
  resultsOf(
    matches.map((match) => ({
      ...match,
      playedOn: addDays('2025-03-09', match.playedOn.at(-1) % 3),
    })),
  ),
);
const anyOfThree = fc.constantFrom('2025-03-09', '2025-03-10', '2025-03-11');

const ratedOn = (results, day) => ratedResultsOn(results, foldRatings(results), day);
const figuresOf = (results, day = '2025-03-10') => dayOf(ratedOn(results, day));

test('a day’s change is the rating after it less the rating before it, and they sum to nothing', () => {
  forAll(crowded, anyOfThree, (results, day) => {
    const before = foldRatings(results.filter(({ playedOn }) => playedOn < day));
    const after = foldRatings(results.filter(({ playedOn }) => playedOn <= day));
    const { players } = figuresOf(results, day);
    for (const { playerId, change } of players) {
      expect(toTenths(change)).toBe(
        toTenths(after.ratingOf(playerId)) - toTenths(before.ratingOf(playerId)),
      );
    }
    expect(players.reduce((sum, { change }) => sum + toTenths(change), 0)).toBe(0);
  });
});

test('a day’s wins and losses are those of a one-day season, and everyone on court is listed', () => {
  forAll(crowded, anyOfThree, (results, day) => {
    const table = standingsOf(results, { startDate: day, endDate: day, status: 'open' });
    const { players, matchCount } = figuresOf(results, day);
    const records = (rows) =>
      new Map(rows.map(({ playerId, played, won, lost }) => [playerId, [played, won, lost]]));
    expect(records(players.filter(({ played }) => played > 0))).toEqual(records(table.rows));
    expect(matchCount).toBe(table.matchCount);
    expect(players.reduce((sum, player) => sum + player.matchCount, 0)).toBe(matchCount * 4);
  });
});

test('the climbers are all who share the biggest gain', () => {
  forAll(crowded, anyOfThree, (results, day) => {
    const { players, climberIds } = figuresOf(results, day);
    const best = Math.max(0.1, ...players.map(({ change }) => change));
    expect(climberIds).toEqual(
      players.filter(({ change }) => change === best).map(({ playerId }) => playerId),
    );
  });
});

test('no win of the day earned more than its upset, and a day without one had no win over 16', () => {
  forAll(crowded, anyOfThree, (results, day) => {
    const rated = ratedOn(results, day);
    const stakes = rated.map(({ changes: [first] }) =>
      first ? Math.abs(toTenths(first.after) - toTenths(first.before)) : 0,
    );
    const { upset } = dayOf(rated);
    // A chance is rounded to a tenth of a percent, which is worth less than a tenth of a point.
    expect(Math.max(0, ...stakes)).toBeLessThanOrEqual(upset ? stakes[upset.index] + 1 : 160);
    expect(upset?.percent ?? 0).toBeLessThan(50);
  });
});

test('later days leave a day as it was', () => {
  forAll(crowded, anyOfThree, (results, day) => {
    const upToThen = results.filter(({ playedOn }) => playedOn <= day);
    expect(figuresOf(results, day)).toEqual(figuresOf(upToThen, day));
  });
});

test('an even match is no upset, and the revenge for it is one', () => {
  expect(figuresOf(resultsOf([WIN]))).toMatchObject({ upset: null, climberIds: ['ann', 'bo'] });
  expect(figuresOf(resultsOf([WIN, LOSS]))).toMatchObject({
    upset: { index: 1, percent: 45.4 },
    climberIds: ['cy', 'di'],
  });
});

test('a day that nobody won has no climber and no upset', () => {
  const level = { sets: [completed(6, 3), completed(3, 6)] };
  const day = figuresOf(resultsOf([level, { sets: [unfinished(4, 4)] }]));
  expect(day).toMatchObject({ matchCount: 2, climberIds: [], upset: null });
  expect(day.players[0]).toEqual({
    playerId: 'ann',
    matchCount: 2,
    played: 1,
    won: 0,
    lost: 0,
    change: 0,
  });
});
