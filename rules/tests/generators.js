import fc from 'fast-check';
import { addDays, inReplayOrder, tallySets, tiebreakSet } from '../src/index.js';

/** Checks a property with a fixed seed, so that a failure repeats. */
export const forAll = (...generatorsAndCheck) =>
  fc.assert(fc.property(...generatorsAndCheck), { seed: 2027, numRuns: 200 });

export const PLAYERS = ['ann', 'bo', 'cy', 'di', 'eve', 'flo', 'gil'];

export const completed = (gamesA, gamesB) => ({ gamesA, gamesB, status: 'completed' });
export const unfinished = (gamesA, gamesB) => ({ gamesA, gamesB, status: 'unfinished' });

export const FINAL_SCORES = [0, 1, 2, 3, 4, 5, 6]
  .map((games) => [games < 5 ? 6 : 7, games])
  .flatMap(([high, low]) => [completed(high, low), completed(low, high)]);

export const anyUnfinishedSet = fc.tuple(fc.nat(7), fc.nat(7)).map((games) => unfinished(...games));

export const anySets = fc
  .tuple(
    fc.array(fc.oneof(fc.constantFrom(...FINAL_SCORES), anyUnfinishedSet), {
      minLength: 1,
      maxLength: 4,
    }),
    fc.constantFrom([], [], [tiebreakSet(10, 8)], [tiebreakSet(5, 7)]),
  )
  .map((parts) => parts.flat());

export const anyDay = fc.nat(40_000).map((count) => addDays('1970-01-01', count));

export const anyMatch = fc.record({
  players: fc.shuffledSubarray(PLAYERS, { minLength: 4, maxLength: 4 }),
  playedOn: fc.nat(20).map((count) => addDays('2025-03-01', count)),
  sets: anySets,
});

export const anyMatches = fc.array(anyMatch, { maxLength: 40, size: 'max' });

/** Results in replay order, from matches in the order of entry. */
export const resultsOf = (matches) =>
  matches
    .map(({ players: [a1, a2, b1, b2] = PLAYERS, playedOn = '2025-03-10', sets }, index) => ({
      order: index + 1,
      playedOn,
      a1,
      a2,
      b1,
      b2,
      tally: tallySets(sets),
    }))
    .sort(inReplayOrder);

export const WIN = { sets: [completed(6, 3)] };
export const LOSS = { sets: [completed(3, 6)] };
