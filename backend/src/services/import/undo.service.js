import { Group } from '../../models/group.model.js';
import { Import } from '../../models/import.model.js';
import { Match } from '../../models/match.model.js';
import { conflict, notFound } from '../../utils/HttpError.js';
import { deleteGuests } from '../group/memberships.js';
import { UNCHANGED, changeGroup } from '../scorebook/writes.js';

const BATCH = 2000;

function checkNoneInTournament({ results }, { firstOrder, added }) {
  if (
    results.some(({ order, slot }) => slot && order >= firstOrder && order < firstOrder + added)
  ) {
    throw conflict(
      'MATCH_IN_TOURNAMENT',
      'One of this import’s matches now counts in a tournament. Take it out of its round first.',
    );
  }
}

// Outright, with no tombstones: thousands would bury the matches that someone may want back.
async function eraseMatches({ revision, session }, { groupId, firstOrder, added }) {
  const end = firstOrder + added;
  for (let start = firstOrder; start < end; start += BATCH) {
    const order = { $gte: start, $lt: Math.min(start + BATCH, end) };
    await Match.deleteMany({ groupId, order }, { session });
  }
  await Group.updateOne({ _id: groupId }, { erasedAtRevision: revision }, { session });
}

/** Takes guests of earlier undone imports too, who had stayed only for this one's matches. */
async function removeUnusedGuests(write) {
  const { scorebook, session } = write;
  const { group, roster, tournaments } = scorebook;
  const groupId = group._id;
  const made = await Import.distinct('guestIds', { groupId, undoneAt: { $ne: null } }, { session });
  const withPast = new Set([
    ...(await Match.distinct('teamA', { groupId }, { session })),
    ...(await Match.distinct('teamB', { groupId }, { session })),
    ...tournaments.flatMap(({ teams }) => teams.flat()),
  ]);
  const unused = new Set(made.filter((id) => roster.entry(id) && !withPast.has(id)));
  // Whoever stays keeps those that they are linked to.
  for (const guest of roster.linkedGuests.filter(({ id }) => !unused.has(id))) {
    for (let id = guest.linkedTo; id; id = roster.entry(id)?.linkedTo) unused.delete(id);
  }
  await deleteGuests(write, [...unused]);
}

/** Removes an import's matches, and the guests that it made who have no other past. */
export const undoImport = (access, importId) =>
  changeGroup(access, async (write) => {
    const { session } = write;
    const key = { _id: importId, groupId: access.groupId };
    const record = await Import.findOne(key, '-problems -people').session(session).lean();
    if (!record) throw notFound();
    if (record.undoneAt) return UNCHANGED;

    checkNoneInTournament(write.scorebook, record);
    await eraseMatches(write, record);
    await Import.updateOne(key, { undoneAt: new Date(), people: [] }, { session });
    return removeUnusedGuests(write);
  });
