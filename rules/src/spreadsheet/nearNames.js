import { nameKey } from '../names.js';
import { nearNameFinder } from '../nearNames.js';

const OFFERED = 4;
// Every name is compared with every other, so in a vast file only the regulars get offers.
const COMPARISONS = 500_000;

/**
 * For each of a reading's names, who else it may be: a list of `{ playerId }` from the group's
 * `players`, and of `{ name }` from the file.
 */
export function findNearNames({ names, matches }, players) {
  const playerKeys = new Map(players.map(({ id, displayName }) => [id, nameKey(displayName)]));
  const inGroup = new Set(playerKeys.values());
  const others = names.filter(({ key }) => !inGroup.has(key));
  const find = nearNameFinder([
    ...players,
    ...others.map(({ name, key }) => ({ displayName: name, key })),
  ]);

  // Two who have been on one court are not one person.
  const met = names.map(() => new Set());
  for (const { four } of matches) {
    for (const index of four) for (const other of four) met[index].add(names[other].key);
  }

  const near = names.map(() => []);
  const regulars = [...names]
    .sort((a, b) => b.matchCount - a.matchCount)
    .slice(0, COMPARISONS / (players.length + others.length));
  for (const { index, name, key: ownKey } of regulars) {
    near[index] = find(name)
      .filter(({ id, key = playerKeys.get(id) }) => (id && key === ownKey) || !met[index].has(key))
      .slice(0, OFFERED)
      .map(({ id, displayName }) => (id ? { playerId: id } : { name: displayName }));
  }
  return near;
}
