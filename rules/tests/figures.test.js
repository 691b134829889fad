import fc from 'fast-check';
import {
  appearancesIn,
  foldRatings,
  headToHeadOf,
  profileOf,
  standingsOf,
  suggestMatchups,
} from '../src/index.js';
import {
  LOSS,
  WIN,
  anyMatches,
  anyUnfinishedSet,
  completed,
  forAll,
  resultsOf,
} from './generators.js';

const profile = (results, id = 'ann') => profileOf(results, foldRatings(results), id);
const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

describe('standings', () => {
  test('rank by wins, then set difference, then rating, and level players share a rank', () => {
    const { rows } = standingsOf(
      resultsOf([
        WIN,
        { players: ['eve', 'flo', 'cy', 'gil'], sets: [completed(6, 0), completed(6, 0)] },
      ]),
      null,
    );
    expect(rows.map(({ rank, playerId }) => `${rank} ${playerId}`)).toEqual([
      '1 eve',
      '1 flo',
      '3 ann',
      '3 bo',
      '5 di',
      '6 gil',
      '7 cy',
    ]);
  });

  test('balance, and agree with each player’s profile', () => {
    forAll(anyMatches, (matches) => {
      const results = resultsOf(matches);
      const { rows, matchCount } = standingsOf(results, null);
      expect(matchCount).toBe(matches.length);
      expect(sumOf(rows, 'won')).toBe(sumOf(rows, 'lost'));
      expect(sumOf(rows, 'setDifference')).toBe(0);
      for (const { playerId, played, won, lost, rating } of rows) {
        const { stats, history, partners } = profile(results, playerId);
        expect(stats).toMatchObject({ played, won, lost });
        expect(history.at(-1)?.rating ?? 1500).toBe(rating);
        expect(sumOf(partners, 'played')).toBe(played);
      }
    });
  });

  test('of a season are untouched by later matches', () => {
    const season = { startDate: '2025-03-05', endDate: '2025-03-12', status: 'open' };
    forAll(anyMatches, (matches) => {
      const results = resultsOf(matches);
      const upToEnd = results.filter(({ playedOn }) => playedOn <= season.endDate);
      expect(standingsOf(results, season)).toEqual(standingsOf(upToEnd, season));
    });
  });

  test('are untouched by a match with no completed set', () => {
    forAll(anyMatches, anyUnfinishedSet, (matches, set) => {
      const [before, after] = [matches, [...matches, { sets: [set] }]].map(resultsOf);
      expect(standingsOf(after, null).rows).toEqual(standingsOf(before, null).rows);
      expect(profile(after)).toEqual(profile(before));
      expect(appearancesIn(after).get('ann').matchCount).toBe(
        (appearancesIn(before).get('ann')?.matchCount ?? 0) + 1,
      );
    });
  });
});

test('a long career has 200 points of history, ending on the last, and ten of form', () => {
  const results = resultsOf(Array.from({ length: 999 }, (_, index) => (index % 3 ? WIN : LOSS)));
  const { history, form, stats } = profile(results);
  expect(history).toHaveLength(200);
  expect([history[0].rating, history.at(-1).rating]).toEqual([
    1484,
    foldRatings(results).ratingOf('ann'),
  ]);
  expect(form.join(' ')).toBe('won lost won won lost won won lost won won');
  expect(stats.winPercent).toBe(66.7);
  expect(headToHeadOf(results, 'ann', 'cy').opponents.results).toEqual(
    results.slice(-20).reverse(),
  );
});

test('a head-to-head mirrors for opponents and is the same for partners', () => {
  forAll(anyMatches, (matches) => {
    const results = resultsOf(matches);
    const [forAnn, forBo] = [
      headToHeadOf(results, 'ann', 'bo'),
      headToHeadOf(results, 'bo', 'ann'),
    ];
    expect(forAnn.partners).toEqual(forBo.partners);
    expect(forAnn.opponents).toEqual({
      ...forBo.opponents,
      won: forBo.opponents.lost,
      lost: forBo.opponents.won,
    });
  });
});

test('matchups place everyone once: 1st and 4th against 2nd and 3rd, the rest sitting out', () => {
  forAll(fc.array(fc.integer({ min: 1400, max: 1600 }), { maxLength: 15 }), (ratings) => {
    const { courts, sittingOut } = suggestMatchups(ratings.map((rating, id) => ({ id, rating })));
    const placed = [
      ...courts.flatMap(({ teamA, teamB }) => [teamA[0], ...teamB, teamA[1]]),
      ...sittingOut,
    ];
    expect(new Set(placed).size).toBe(ratings.length);
    expect(placed.map((id) => ratings[id])).toEqual([...ratings].sort((a, b) => b - a));
    expect(sittingOut).toHaveLength(ratings.length % 4);
    for (const { teamB, ratingB } of courts)
      expect(ratingB).toBe((ratings[teamB[0]] + ratings[teamB[1]]) / 2);
  });
});
