import { sideOf } from '@doubles/rules';
import { Membership } from '../../models/membership.model.js';
import { conflict, invalid, notFound } from '../../utils/HttpError.js';
import { UNCHANGED, changeGroup, createInGroup } from '../scorebook/writes.js';
import { checkRoomInGroup, deactivate, insertGuests, updatePlayer } from './memberships.js';
import { playerView } from './views.js';

function guestIn(scorebook, guestId) {
  const guest = scorebook.roster.entry(guestId);
  if (!guest?.guest) throw notFound();
  return guest;
}

/** Changes a guest, and gives the player that their id then stands for. */
async function changeGuest(access, guestId, change) {
  const scorebook = await changeGroup(access, (write) =>
    change(write, guestIn(write.scorebook, guestId)),
  );
  return playerView(scorebook, guestId);
}

/** Gives `{ player, created }`. */
export async function addGuest(access, { displayName, clientId }) {
  const insert = async (write) =>
    (await insertGuests(write, [{ guestName: displayName, clientId }]))[0];
  const { scorebook, record, created } = await createInGroup(access, Membership, clientId, insert);
  return { player: playerView(scorebook, record.playerId), created };
}

export const editGuest = (access, guestId, { displayName, active }) =>
  changeGuest(access, guestId, async (write, guest) => {
    if (guest.linkedTo) throw notFound();
    if (displayName) await updatePlayer(write, guestId, { guestName: displayName });
    if (active === false && guest.active) await deactivate(write, guest);
    if (active && !guest.active) {
      checkRoomInGroup(write.scorebook);
      await updatePlayer(write, guestId, { active: true, leftOn: null });
    }
  });

function checkNeverTogether({ results, tournaments, roster }, guestId, userId) {
  const refuse = (where) =>
    conflict(
      'PLAYED_TOGETHER',
      `These two are in the same ${where}, so they can’t be one person. Choose another member, or correct that ${where} first.`,
    );
  if (results.some((result) => sideOf(result, guestId) && sideOf(result, userId))) {
    throw refuse('match');
  }
  for (const { teams } of tournaments) {
    const entered = teams.flat().map(roster.resolve);
    if (entered.includes(guestId) && entered.includes(userId)) throw refuse('tournament');
  }
}

export const linkGuest = (access, guestId, { userId }) =>
  changeGuest(access, guestId, (write, guest) => {
    if (guest.linkedTo === userId) return UNCHANGED;
    if (guest.linkedTo) throw notFound();
    const member = write.scorebook.roster.entry(userId);
    if (!member?.active || member.guest) {
      throw invalid('userId', 'Choose a current member of this group.');
    }
    checkNeverTogether(write.scorebook, guestId, userId);
    return updatePlayer(write, guestId, { linkedTo: userId });
  });

export const unlinkGuest = (access, guestId) =>
  changeGuest(access, guestId, (write, guest) => {
    if (!guest.linkedTo) return UNCHANGED;
    if (guest.active) checkRoomInGroup(write.scorebook);
    return updatePlayer(write, guestId, { linkedTo: null });
  });
