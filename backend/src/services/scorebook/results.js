import { foldRatings, inReplayOrder, playersOf, positionOf, tallySets } from '@doubles/rules';
import { Match } from '../../models/match.model.js';
import { memoize } from '../../utils/memoize.js';

const RESULT_FIELDS = 'order playedOn teamA teamB sets tournamentMatchId deletedAt';

// There are only so many days and tallies, so all results share one copy of each.
const days = new Map();
const tallies = new Map();
const shared = (pool, key, value) => pool.get(key) ?? pool.set(key, value).get(key);

export const foldOf = memoize(foldRatings);

// The ids as they were entered, for the few results in which a guest's link replaces one.
const enteredIds = new WeakMap();

function seated({ order, playedOn, tally, slot }, entered, { entry, resolve }) {
  const four = entered.map(resolve);
  const result = {
    order,
    playedOn,
    a1: four[0],
    a2: four[1],
    b1: four[2],
    b2: four[3],
    tally,
    slot,
  };
  if (four.some((id, seat) => id !== entered[seat])) {
    // The roster's own strings, so that a copy of each is not kept for every match.
    enteredIds.set(
      result,
      entered.map((id) => entry(id)?.id ?? id),
    );
  }
  return result;
}

/** The compact form of a match that the rules fold over, with guests' links resolved. */
export function resultOf(match, roster) {
  const tally = tallySets(match.sets);
  const facts = {
    order: match.order,
    playedOn: shared(days, match.playedOn, match.playedOn),
    tally: shared(tallies, Object.values(tally).join(), tally),
    slot: match.tournamentMatchId ? { id: match.tournamentMatchId, matchId: match._id } : null,
  };
  return seated(facts, [...match.teamA, ...match.teamB], roster);
}

/** The same results under a roster whose guests are linked differently. */
export const relinked = (results, roster) =>
  results.map((result) => seated(result, enteredIds.get(result) ?? playersOf(result), roster));

/** What a stored match does to the scorebook: its result, or null once it is deleted. */
export const changeOf = (match, roster) => [
  match.order,
  match.deletedAt ? null : resultOf(match, roster),
];

/** New results, with a Map of changes applied. The old ones stay as they are for their readers. */
export function withChanges(results, changes) {
  if (changes.size === 0) return results;
  const changed = results.filter((result) => !changes.has(result.order));
  for (const result of [...changes.values()].filter(Boolean).sort(inReplayOrder)) {
    changed.splice(positionOf(changed, result), 0, result);
  }
  // Folded now, while the old fold is at hand to resume from.
  foldOf(changed, foldOf(results));
  return changed;
}

/** The changes to a group's matches after revision `since`. */
export async function loadChanges(group, since, roster) {
  const changes = new Map();
  const cursor = Match.find({ groupId: group._id, revision: { $gt: since } }, RESULT_FIELDS)
    .lean()
    .cursor({ batchSize: 1000 });
  for await (const match of cursor) {
    // A match that arrived during this read belongs to the next catch-up.
    if (match.order <= group.revision) changes.set(...changeOf(match, roster));
  }
  return changes;
}
