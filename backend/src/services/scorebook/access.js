import { notAllowed, notFound } from '../../utils/HttpError.js';

// An "access" is who is acting on which group: { groupId, userId, adminOnly }. A group's guard adds
// the `scorebook` that it read and the caller's `role` in it, and `onWrite(group)` to hear of writes.

/** The caller's role in the scorebook, or a refusal if it is not enough. */
export function roleIn(scorebook, { userId, adminOnly }) {
  const caller = scorebook.roster.entry(userId);
  if (!caller?.active) throw notFound();
  if (adminOnly && caller.role !== 'admin') {
    throw notAllowed('Only an admin of this group can do that. Ask one of them.');
  }
  return caller.role;
}

export function playerIn(scorebook, playerId) {
  const player = scorebook.roster.find(playerId);
  if (!player) throw notFound();
  return player;
}

export function seasonIn(scorebook, seasonId) {
  const season = scorebook.seasons.find(({ id }) => id === seasonId);
  if (!season) throw notFound();
  return season;
}
