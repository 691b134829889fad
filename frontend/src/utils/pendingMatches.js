import { matchWinner, seasonCovers } from '@doubles/rules';

/** A queue item in the shape of a match, with `waiting` set to "pending" or "held". */
export const asMatch = (item) => ({
  ...item.entry,
  id: item.clientId,
  clientId: item.clientId,
  winner: matchWinner(item.entry.sets),
  recordedBy: item.userId,
  ratingChanges: [],
  waiting: item.refusal ? 'held' : 'pending',
});

/** Puts this device's waiting matches above the saved ones, and hides any saved copy of them. */
export function mergePending(saved, items, { groupId, playerId, season }) {
  const pending = items.filter((item) => item.groupId === groupId && !item.deliveredAt);
  if (pending.length === 0) return saved;

  const waiting = pending
    .filter((item) => !item.discarded)
    .map(asMatch)
    .filter((match) => !playerId || [...match.teamA, ...match.teamB].includes(playerId))
    .filter((match) => !season || seasonCovers(season, match.playedOn));
  const clientIds = new Set(pending.map((item) => item.clientId));
  return [...waiting.reverse(), ...saved.filter((match) => !clientIds.has(match.clientId))];
}
