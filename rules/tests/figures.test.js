import fc from 'fast-check';
import {
  addDays,
  appearancesIn,
  breakdownOf,
  foldRatings,
  headToHeadOf,
  leadersOf,
  playersOf,
  profileOf,
  ratingRanksOf,
  sideOf,
  standingsOf,
  suggestMatchups,
  undecidedIn,
} from '../src/index.js';
import {
  LOSS,
  PLAYERS,
  WIN,
  anyMatch,
  anyMatches,
  anyUnfinishedSet,
  completed,
  forAll,
  resultsOf,
  unfinished,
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
        const { stats, history, partners, opponents } = profile(results, playerId);
        expect(stats).toMatchObject({ played, won, lost });
        expect(history.at(-1)?.rating ?? 1500).toBe(rating);
        expect(sumOf(partners, 'played')).toBe(played);
        expect(['played', 'won', 'lost'].map((field) => sumOf(opponents, field) / 2)).toEqual([
          played,
          won,
          lost,
        ]);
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

  test('of a closed season are untouched by any match first recorded after the close', () => {
    forAll(anyMatches, anyMatches, (matches, later) => {
      const season = {
        startDate: '2025-03-08',
        endDate: '2025-03-14',
        status: 'closed',
        closedAtOrder: matches.length,
      };
      expect(standingsOf(resultsOf([...matches, ...later]), season)).toEqual(
        standingsOf(resultsOf(matches), { ...season, status: 'open' }),
      );
    });
  });

  test('account for the matches that nobody won', () => {
    forAll(anyMatches, (matches) => {
      const results = resultsOf(matches);
      const tied = results.filter(({ tally }) => tally.setsA === tally.setsB);
      const level = tied.filter(({ tally }) => tally.setsA > 0).length;
      expect(undecidedIn(standingsOf(results, null))).toEqual({
        level,
        unfinished: tied.length - level,
      });
    });
  });

  test('have leaders only once a match is won', () => {
    const leaders = (matches) => leadersOf(standingsOf(resultsOf(matches), null).rows);
    expect(leaders([{ sets: [completed(6, 3), completed(3, 6)] }])).toEqual([]);
    expect(leaders([LOSS])).toEqual(['cy', 'di']);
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
  expect(headToHeadOf(results, 'ann', 'cy').opponents.results).toEqual(results);
});

test.each([0, 1, 2, 3, 300, 301, 302, 595, 596, 597])(
  'a thinned history keeps its order, its ends and a peak that comes after %i matches',
  (before) => {
    const swing = (count) => Array.from({ length: count }, (_, index) => (index % 2 ? WIN : LOSS));
    const matches = [...swing(before), WIN, WIN, WIN, LOSS, ...swing(597 - before)];
    const results = resultsOf(
      matches.map((match, day) => ({ ...match, playedOn: addDays('2020-01-01', day) })),
    );
    const fold = foldRatings(results);
    const ratings = results.map((_, position) => fold.changesAt(position)[0].after);
    const { history } = profile(results);
    const days = history.map(({ playedOn }) => playedOn);
    expect(Math.max(...history.map(({ rating }) => rating))).toBe(Math.max(...ratings));
    expect(days).toEqual([...new Set(days)].sort());
    expect([days[0], days.at(-1)]).toEqual([results[0].playedOn, results.at(-1).playedOn]);
  },
);

test('a resumed fold finds the same matches for each player as a plain search does', () => {
  forAll(anyMatches, fc.nat(3), anyMatch, (matches, dropped, added) => {
    const earlier = resultsOf(matches);
    const results = [
      ...earlier.slice(0, earlier.length - dropped),
      ...resultsOf([{ ...added, playedOn: '2025-04-01' }]),
    ];
    const fold = foldRatings(results, foldRatings(earlier));
    const appearances = appearancesIn(results, fold);
    for (const id of [...PLAYERS, 'nobody']) {
      const theirs = results.filter((result) => sideOf(result, id));
      const visited = [];
      fold.eachResultOf(id, (position, seat) => visited.push([results[position], seat]));
      expect(visited).toEqual(theirs.map((result) => [result, playersOf(result).indexOf(id)]));
      expect(appearances.get(id)).toEqual(
        theirs.length === 0
          ? undefined
          : {
              matchCount: theirs.length,
              ratedCount: theirs.filter(({ tally }) => tally.setsA !== tally.setsB).length,
              lastPlayedOn: theirs.at(-1).playedOn,
            },
      );
    }
  });
});

test('someone with no rated match is unranked, below those who have lost', () => {
  const results = resultsOf([
    WIN,
    { players: ['eve', 'flo', 'ann', 'cy'], sets: [unfinished(4, 4)] },
    { players: ['eve', 'flo', 'ann', 'cy'], sets: [completed(6, 3), completed(3, 6)] },
  ]);
  const [fold, appearances] = [foldRatings(results), appearancesIn(results)];
  const players = ['gil', 'eve', 'cy', 'bo', 'ann'].map((id) => ({
    id,
    rating: fold.ratingOf(id),
    ratedCount: appearances.get(id)?.ratedCount ?? 0,
  }));
  expect(ratingRanksOf(players).map(({ rank, id }) => [rank, id])).toEqual([
    [1, 'bo'],
    [1, 'ann'],
    [3, 'cy'],
    [null, 'gil'],
    [null, 'eve'],
  ]);
});

test('a head-to-head accounts for every meeting, and a season keeps only its own', () => {
  const season = { startDate: '2025-03-05', endDate: '2025-03-12', status: 'open' };
  forAll(anyMatches, (matches) => {
    const results = resultsOf(matches);
    for (const record of Object.values(headToHeadOf(results, 'ann', 'bo'))) {
      const { won, lost, level, unfinished: noSet } = breakdownOf(record);
      expect(won + lost + level + noSet).toBe(record.results.length);
      expect(noSet).toBe(
        record.results.filter(({ tally }) => !tally.gamesA && !tally.gamesB).length,
      );
    }
    const within = results.filter(
      ({ playedOn }) => playedOn >= season.startDate && playedOn <= season.endDate,
    );
    expect(headToHeadOf(results, 'ann', 'bo', season)).toEqual(headToHeadOf(within, 'ann', 'bo'));
  });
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
      setsWon: forBo.opponents.setsLost,
      setsLost: forBo.opponents.setsWon,
      gamesWon: forBo.opponents.gamesLost,
      gamesLost: forBo.opponents.gamesWon,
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
