import fc from 'fast-check';
import { drawRound, playersOnCourt, suggestMatchups, withCourtMatches } from '../src/index.js';
import { forAll } from './generators.js';

const keyOf = (pair) => [...pair].sort().join();
const pairsOf = (courts) => courts.flatMap(({ teamA, teamB }) => [teamA, teamB]);
const lineUps = (courts) => courts.map(({ teamA, teamB }) => `${teamA.join('')}v${teamB.join('')}`);

/** Players "a", "b", … with "a" the strongest. */
const lettered = (count) =>
  [...'abcdefghijklmnop'].slice(0, count).map((id, index) => ({ id, rating: 1600 - 10 * index }));

/** Draws round after round. Each court's score is saved, and moves ratings, when `isSaved()`. */
function playEvening(players, roundCount, { courtLimit = null, isSaved = () => true } = {}) {
  const attendees = players.map((player) => ({ ...player }));
  const [rounds, matches] = [[], []];
  while (rounds.length < roundCount) {
    const courts = drawRound({ attendees, courtLimit, earlierRounds: rounds, matches }).map(
      (court, index) => ({ ...court, id: `${rounds.length}/${index}` }),
    );
    rounds.push({ afterOrder: matches.length, courts });
    for (const { teamA, teamB } of courts.filter(isSaved)) {
      matches.push({ order: matches.length + 1, teamA, teamB });
      for (const player of attendees) {
        player.rating += 16 * (teamA.includes(player.id) - teamB.includes(player.id));
      }
    }
  }
  return rounds.map(({ courts }) => courts);
}

/** Whether `count` pairs can be made, with all of `must` and any of `may`, by trying every way. */
function canPair(count, must, may, isNew) {
  if (count === 0) return must.length === 0;
  const [first, ...rest] = [...must, ...may];
  if (rest.length < 2 * count - 1) return false;
  const without = (ids, ...gone) => ids.filter((id) => !gone.includes(id));
  const goesWith = (other) =>
    isNew([first, other]) &&
    canPair(count - 1, without(must, first, other), without(may, first, other), isNew);
  return rest.some(goesWith) || (must.length === 0 && canPair(count, [], rest, isNew));
}

const anyPlayers = (minLength, maxLength) =>
  fc
    .array(fc.integer({ min: 1400, max: 1600 }), { minLength, maxLength, size: 'max' })
    .map((ratings) => ratings.map((rating, index) => ({ id: `p${index}`, rating })));
const anyCourtLimit = fc.option(fc.integer({ min: 1, max: 10 }), { freq: 2 });

test('for 4 to 40 players, turns differ by one at most, and no partnership repeats needlessly', () => {
  const saving = fc.constantFrom(true, false);
  forAll(anyPlayers(4, 40), anyCourtLimit, saving, (players, courtLimit, isSaved) => {
    const rounds = playEvening(players, 8, { courtLimit, isSaved: () => isSaved });
    expect(lineUps(rounds[0])).toEqual(lineUps(suggestMatchups(players, courtLimit).courts));

    const places = 4 * Math.min(Math.floor(players.length / 4), courtLimit ?? 10);
    const turns = new Map(players.map(({ id }) => [id, 0]));
    const partnerships = new Set();
    const isNew = (pair) => !partnerships.has(keyOf(pair));
    for (const courts of rounds) {
      const playing = courts.flatMap(playersOnCourt);
      expect(new Set(playing).size).toBe(places);
      if (!pairsOf(courts).every(isNew)) {
        const most = Math.max(...playing.map((id) => turns.get(id)));
        const having = (test) => [...turns.keys()].filter((id) => test(turns.get(id)));
        const [must, may] = [having((count) => count < most), having((count) => count === most)];
        expect(canPair(places / 2, must, may, isNew)).toBe(false);
      }
      for (const pair of pairsOf(courts)) partnerships.add(keyOf(pair));
      for (const id of playing) turns.set(id, turns.get(id) + 1);
      expect(Math.max(...turns.values()) - Math.min(...turns.values())).toBeLessThanOrEqual(1);
    }
  });
});

test('turns stay even when only some of the scores are entered', () => {
  const saves = fc.infiniteStream(fc.boolean());
  forAll(anyPlayers(4, 20), anyCourtLimit, saves, (players, courtLimit, stream) => {
    const rounds = playEvening(players, 5, { courtLimit, isSaved: () => stream.next().value });
    const playing = rounds.flat().flatMap(playersOnCourt);
    const turns = players.map(({ id }) => playing.filter((each) => each === id).length);
    expect(Math.max(...turns) - Math.min(...turns)).toBeLessThanOrEqual(1);
  });
});

test('fours swap partners among themselves, evenest first, before neighbours change courts', () => {
  expect(playEvening(lettered(8), 4, { isSaved: () => false }).map(lineUps)).toEqual([
    ['advbc', 'ehvfg'],
    ['acvbd', 'egvfh'],
    ['abvcd', 'efvgh'],
    ['aevbf', 'cgvdh'],
  ]);
});

test('nine players each sit out once in nine rounds, and never twice running', () => {
  const players = lettered(9);
  const resting = playEvening(players, 18).map(
    (courts) => players.find(({ id }) => !courts.flatMap(playersOnCourt).includes(id)).id,
  );
  expect(new Set(resting.slice(0, 9)).size).toBe(9);
  expect(resting.filter((id, round) => id === resting[round - 1])).toEqual([]);
});

test('a substitute has had the turn, and the player they replaced goes on first', () => {
  const attendees = lettered(6);
  const court = { id: 'one', teamA: ['a', 'd'], teamB: ['b', 'c'] };
  const [next] = drawRound({
    attendees,
    earlierRounds: [{ afterOrder: 0, courts: [court] }],
    matches: [{ order: 1, courtId: 'one', teamA: ['a', 'e'], teamB: ['b', 'c'] }],
  });
  expect(playersOnCourt(next)).toEqual(expect.arrayContaining(['d', 'f']));
  expect(playersOnCourt(next)).not.toContain('e');
});

test('500 players get a full draw with no repeat', () => {
  const players = Array.from({ length: 499 }, (_, index) => ({ id: `p${index}`, rating: index }));
  const pairs = pairsOf(playEvening(players, 3, { isSaved: () => false }).flat());
  expect(new Set(pairs.map(keyOf)).size).toBe(3 * 248);
});

describe('a court’s match', () => {
  const sides = (text) => ({ teamA: [...text.slice(0, 2)], teamB: [...text.slice(2)] });
  const rounds = [
    { afterOrder: 10, courts: [{ id: 'first', ...sides('adbc') }] },
    { afterOrder: 20, courts: [{ id: 'second', ...sides('acbd') }] },
  ];

  test.each([
    ['saved before the draw is none', [[5, 'adbc']], [null, null]],
    ['has its four, however they paired', [[15, 'abcd']], [15, null]],
    ['saved late goes to the round with those partners', [[25, 'cbda']], [25, null]],
    ['with other partners goes to the latest round', [[25, 'abcd']], [null, 25]],
    ['may have a substitute if started from its card', [[25, 'aebc', 'first']], [25, null]],
    ['is not another four’s', [[25, 'aebc', 'gone']], [null, null]],
    [
      'fills one court only',
      [
        [25, 'acbd'],
        [26, 'acbd'],
        [27, 'acbd'],
      ],
      [26, 25],
    ],
  ])('%s', (_name, saved, orders) => {
    const matches = saved.map(([order, text, courtId]) => ({ order, courtId, ...sides(text) }));
    expect(
      withCourtMatches(rounds, matches).map(({ courts }) => courts[0].match?.order ?? null),
    ).toEqual(orders);
  });
});
