import fc from 'fast-check';
import { bracketOf, isBetween, seedTeams, slotCount } from '../src/index.js';
import { WIN, forAll, resultsOf } from './generators.js';

const upTo = (count) => Array.from({ length: count }, (_, index) => index);

/** Plays a whole tournament in which team 0 is the top seed. */
function playOut(size, firstTeamWins) {
  const teams = upTo(size).map((index) => [`${index}a`, `${index}b`]);
  const draw = {
    teams,
    seeding: upTo(size),
    slotIds: upTo(slotCount(size)).map((index) => `slot${index}`),
  };
  const results = new Map();
  for (;;) {
    const slots = bracketOf(draw, (id) => results.get(id));
    const slot = slots.find(({ open }) => open);
    if (!slot) return { slots, played: results.size };
    const sides = [teams[slot.teamIndexA], teams[slot.teamIndexB]];
    if (!firstTeamWins(slot, results.size)) sides.reverse();
    results.set(slot.id, resultsOf([{ ...WIN, players: sides.flat() }])[0]);
  }
}

test('any tournament takes one match fewer than teams, and winners move on', () => {
  const tosses = fc.array(fc.boolean(), { minLength: 15, maxLength: 15 });
  forAll(fc.integer({ min: 4, max: 16 }), tosses, (size, wins) => {
    const { slots, played } = playOut(size, (_slot, count) => wins[count]);
    expect(played).toBe(size - 1);
    expect(slots.at(-1)).toMatchObject({
      slot: 0,
      nextId: null,
      winnerTeamIndex: expect.any(Number),
    });
    for (const { round, slot, nextId, winnerTeamIndex } of slots.slice(0, -1)) {
      expect(slots.find(({ id }) => id === nextId)).toMatchObject({
        round: round + 1,
        slot: Math.floor(slot / 2),
        [slot % 2 ? 'teamIndexB' : 'teamIndexA']: winnerTeamIndex,
      });
    }
  });
});

test.each(upTo(13).map((index) => index + 4))(
  'of %i teams, the top seeds take the byes and meet last',
  (size) => {
    const { slots } = playOut(size, ({ teamIndexA, teamIndexB }) => teamIndexA < teamIndexB);
    const byes = slots.filter(({ bye }) => bye);
    expect(byes.map(({ teamIndexA }) => teamIndexA).sort((a, b) => a - b)).toEqual(
      upTo(slotCount(size) + 1 - size),
    );
    expect(byes.filter(({ round }) => round !== 1)).toEqual([]);
    expect(slots.at(-1)).toMatchObject({ teamIndexA: 0, teamIndexB: 1 });
  },
);

test('seeds follow the mean rating, and level teams keep their order', () => {
  const teams = [
    [1400, 1600],
    [1510, 1510],
    [1500, 1500],
    [1700, 1200],
  ];
  expect(seedTeams(teams, (rating) => rating)).toEqual([1, 0, 2, 3]);
});

test('a result is between two pairs only if the partners are right', () => {
  const [result] = resultsOf([WIN]);
  expect(isBetween(result, ['di', 'cy'], ['ann', 'bo'])).toBe(true);
  expect(isBetween(result, ['ann', 'cy'], ['bo', 'di'])).toBe(false);
  expect(isBetween(result, ['ann', 'bo'], ['cy', 'eve'])).toBe(false);
});

test('an award sends its team on, whatever the score and with none', () => {
  const teams = [
    ['ann', 'bo'],
    ['eve', 'flo'],
    ['gus', 'hal'],
    ['cy', 'di'],
  ];
  const awards = [
    { slotId: 'first', teamIndex: 3, by: 'ann' },
    { slotId: 'second', teamIndex: 1, by: 'bo' },
  ];
  const draw = { teams, seeding: upTo(4), slotIds: ['first', 'second', 'final'] };
  const decidingResult = (id) => (id === 'first' ? resultsOf([WIN])[0] : undefined);
  expect(bracketOf(draw, decidingResult)[2]).toMatchObject({ teamIndexA: 0, teamIndexB: null });
  expect(bracketOf({ ...draw, awards }, decidingResult)[2]).toMatchObject({
    teamIndexA: 3,
    teamIndexB: 1,
    open: true,
  });
});
