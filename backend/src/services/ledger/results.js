import { foldRatings, inReplayOrder, positionOf, tallySets } from '@doubles/rules';
import { Match } from '../../models/match.model.js';
import { oncePer } from '../../utils/oncePer.js';

const RESULT_FIELDS = 'order playedOn teamA teamB sets tournamentMatchId deletedAt';

// There are only so many days and tallies, so all results share one copy of each.
const days = new Map();
const tallies = new Map();
const shared = (pool, key, value) => pool.get(key) ?? pool.set(key, value).get(key);

export const foldOf = oncePer(foldRatings);

/** The compact form of a match that the rules fold over, with guests' links resolved. */
export function resultOf(match, { resolve }) {
  const tally = tallySets(match.sets);
  return {
    order: match.order,
    playedOn: shared(days, match.playedOn, match.playedOn),
    a1: resolve(match.teamA[0]),
    a2: resolve(match.teamA[1]),
    b1: resolve(match.teamB[0]),
    b2: resolve(match.teamB[1]),
    tally: shared(tallies, Object.values(tally).join(), tally),
    slot: match.tournamentMatchId ? { id: match.tournamentMatchId, matchId: match._id } : null,
  };
}

/** What a stored match does to the ledger: its result, or null once it is deleted. */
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
