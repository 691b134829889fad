import { compareLatestFirst, matchWinner } from '@doubles/rules';
import { guestsAwaitedBy, withSavedGuests } from './pendingGuests';

export const newestFirst = (a, b) =>
  compareLatestFirst(a.playedOn, b.playedOn) || compareLatestFirst(a.createdAt, b.createdAt);

/**
 * A pending item in the shape of a match. `pendingState` is "held" if it, or one of its guests among
 * `items`, needs the recorder's attention, and otherwise "pending".
 */
export const asMatch = (item, items = []) => ({
  ...withSavedGuests(item.entry, items),
  id: item.clientId,
  clientId: item.clientId,
  winner: matchWinner(item.entry.sets),
  recordedBy: item.userId,
  ratingChanges: [],
  pendingState: [item, ...guestsAwaitedBy(item, items)].some(({ refusal }) => refusal)
    ? 'held'
    : 'pending',
});

/**
 * Puts each of a group's pending matches that `fits` at the head of its day among the saved ones,
 * and hides any saved copy of it.
 */
export function mergePending(saved, items, groupId, fits) {
  const pending = items.filter(
    (item) => item.kind === 'match' && item.groupId === groupId && !item.deliveredAt,
  );
  if (pending.length === 0) return saved;

  const shown = pending
    .filter((item) => !item.discarded && !item.sameAs)
    .map((item) => asMatch(item, items))
    .filter(fits);
  const clientIds = new Set(pending.map((item) => item.clientId));
  return [...shown.reverse(), ...saved.filter((match) => !clientIds.has(match.clientId))].sort(
    (a, b) => compareLatestFirst(a.playedOn, b.playedOn),
  );
}
