import { FORMER_PLAYER, playersOf, sideOf } from '@doubles/rules';
import { Membership } from '../../models/membership.model.js';
import { conflict, invalid, notFound } from '../../utils/HttpError.js';
import { UNCHANGED, changeGroup } from '../scorebook/writes.js';
import { NO_CLAIM, checkRoomInGroup, declineClaimsOn, updatePlayer } from './memberships.js';
import { playerView } from './views.js';

// A "link" is `{ guestId, playerId }`: the guest is that member, or that other guest.

function playedTogether(guest, player, where) {
  const other = `the ${player.guest ? 'guest' : 'member'} ${player.displayName}`;
  return conflict(
    'PLAYED_TOGETHER',
    `The guest ${guest.displayName} and ${other} are both in ${where}, so they can’t be one person. Choose someone else, or have that corrected first.`,
  );
}

/** Refuses links between two who share a match or a tournament, in one pass however many links. */
export function checkNeverTogether({ results, tournaments, roster }, links) {
  const others = new Map(links.map(({ guestId, playerId }) => [guestId, roster.find(playerId)]));
  const refusal = (guestId, where) =>
    playedTogether(roster.entry(guestId), others.get(guestId), where);

  for (const result of results) {
    const met = playersOf(result).find((id) => others.has(id) && sideOf(result, others.get(id).id));
    if (met) throw refusal(met, `a match on ${result.playedOn}`);
  }
  for (const { name, teams } of tournaments) {
    const entered = teams.flat().map(roster.resolve);
    const met = entered.find((id) => entered.includes(others.get(id)?.id));
    if (met) throw refusal(met, `the tournament “${name}”`);
  }
}

/** Makes links that have no player in common, and settles every claim on their guests. */
export async function makeLinks(write, links) {
  const { scorebook, session } = write;
  checkNeverTogether(scorebook, links);
  await declineClaimsOn(
    write,
    links.map(({ guestId }) => guestId),
  );
  const update = (playerId, changes) => ({
    updateOne: { filter: { groupId: scorebook.group._id, playerId }, update: changes },
  });
  const updates = links.flatMap(({ guestId, playerId }) => {
    const player = scorebook.roster.find(playerId);
    const isAnswered = player.claimedGuestId === guestId || player.declinedGuestId;
    // Someone who still plays must not vanish into a retired guest.
    const isBack = scorebook.roster.entry(guestId).active && !player.active;
    return [
      update(guestId, { linkedTo: playerId }),
      isAnswered && update(player.id, NO_CLAIM),
      isBack && update(player.id, { active: true, leftOn: null }),
    ];
  });
  return Membership.bulkWrite(updates.filter(Boolean), { session });
}

/** Changes a guest's link, and gives the player that their id then stands for. */
async function changeLink(access, guestId, change) {
  const scorebook = await changeGroup(access, (write) => {
    const guest = write.scorebook.roster.entry(guestId);
    if (!guest?.guest) throw notFound();
    return change(write, guest);
  });
  return playerView(scorebook, guestId);
}

export const linkGuest = (access, guestId, { userId: playerId }) =>
  changeLink(access, guestId, (write, guest) => {
    if (guest.linkedTo === playerId) return UNCHANGED;
    const { roster } = write.scorebook;
    if (roster.resolve(playerId) === roster.resolve(guestId)) {
      throw invalid('userId', 'Those two are one player already. Choose someone else.');
    }
    if (guest.linkedTo) throw notFound();
    const player = roster.find(playerId);
    if (!player?.active && !player?.guest) {
      throw invalid('userId', 'Choose a current member of this group, or another guest.');
    }
    return makeLinks(write, [{ guestId, playerId }]);
  });

export const unlinkGuest = (access, guestId) =>
  changeLink(access, guestId, (write, guest) => {
    if (!guest.linkedTo) return UNCHANGED;
    if (guest.active) checkRoomInGroup(write.scorebook);
    return updatePlayer(write, guestId, { linkedTo: null });
  });

/** Erases the names of the guests that a closing account was, through every chain of links. */
export async function eraseLinkedNames(groupIds, userId, session) {
  let playerIds = [userId];
  while (playerIds.length > 0) {
    const linked = { groupId: { $in: groupIds }, linkedTo: { $in: playerIds } };
    await Membership.updateMany(linked, { guestName: FORMER_PLAYER }, { session });
    playerIds = await Membership.distinct('playerId', linked).session(session);
  }
}
