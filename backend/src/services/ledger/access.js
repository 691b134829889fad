import { notAllowed, notFound } from '../../utils/Refusal.js';

// An "access" is who is acting on which group: { groupId, userId, adminOnly }. A group's guard adds
// the `book` that it read and the caller's `role` in it.

/** The caller's role in the book, or a refusal if it is not enough. */
export function roleIn(book, { userId, adminOnly }) {
  const caller = book.roster.entry(userId);
  if (!caller?.active) throw notFound();
  if (adminOnly && caller.role !== 'admin') {
    throw notAllowed('Only an admin of this group can do that. Ask one of them.');
  }
  return caller.role;
}

export function playerIn(book, playerId) {
  const player = book.roster.find(playerId);
  if (!player) throw notFound();
  return player;
}

export function seasonIn(book, seasonId) {
  const season = book.seasons.find(({ id }) => id === seasonId);
  if (!season) throw notFound();
  return season;
}
