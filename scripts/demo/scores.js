import { completedSet } from '../lib/players.js';

/** Repeatable numbers from 0 to 1, so that the sample group is the same each time. */
export function seededRandom(seed) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

const strength = (first, second) => first.skill + second.skill;

function playSet(random, chanceA) {
  const [won, lost] = random() < 0.2 ? [7, random() < 0.5 ? 5 : 6] : [6, Math.ceil(random() * 4)];
  return random() < chanceA ? completedSet(won, lost) : completedSet(lost, won);
}

/** Best of three, with a match tiebreak for the third. The stronger pair usually wins. */
export function playMatch(random, [a1, a2, b1, b2]) {
  const chanceA = 1 / (1 + Math.exp((strength(b1, b2) - strength(a1, a2)) / 4));
  const sets = [playSet(random, chanceA), playSet(random, chanceA)];
  const wonByA = sets.filter(({ gamesA, gamesB }) => gamesA > gamesB);
  if (wonByA.length !== 1) return sets;
  const lost = 4 + Math.floor(random() * 5);
  return random() < chanceA
    ? [...sets, { ...completedSet(7, 6), matchTiebreak: [10, lost] }]
    : [...sets, { ...completedSet(6, 7), matchTiebreak: [lost, 10] }];
}

/** Now and then the light goes during the second set. */
export function playClubMatch(random, players) {
  const sets = playMatch(random, players);
  return random() < 0.08 ? [sets[0], { gamesA: 3, gamesB: 2, status: 'unfinished' }] : sets;
}

export const shuffled = (random, items) =>
  items
    .map((item) => ({ item, place: random() }))
    .sort((first, second) => first.place - second.place)
    .map(({ item }) => item);
