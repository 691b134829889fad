import { nameKey, sideOf, tidyName } from '@doubles/rules';
import { Match } from '../../models/match.model.js';
import { Membership } from '../../models/membership.model.js';
import { conflict, notFound } from '../../utils/HttpError.js';
import { UNCHANGED, changeGroup, changesNothing, createInGroup } from '../scorebook/writes.js';
import {
  checkRoomInGroup,
  deactivate,
  deleteGuests,
  insertGuests,
  listedPlayer,
  updatePlayer,
} from './memberships.js';
import { playerView } from './views.js';

function listedGuest(scorebook, guestId) {
  const guest = listedPlayer(scorebook, guestId);
  if (!guest.guest) throw notFound();
  return guest;
}

// The name that someone had as a guest is still theirs.
const everyoneIn = ({ roster }) => [...roster.players, ...roster.linkedGuests];

function checkNameIsNew(scorebook, displayName) {
  const key = nameKey(displayName);
  const namesakes = everyoneIn(scorebook)
    .filter((player) => nameKey(player.displayName) === key)
    .map(({ id }) => scorebook.roster.find(id));
  if (namesakes.length === 0) return;
  const { id } = namesakes.find(({ active }) => active) ?? namesakes[0];
  throw conflict('NAME_IN_USE', `This group has someone called ${displayName} already.`, {
    player: playerView(scorebook, id),
  });
}

/** Gives `{ player, created }`. */
export async function addGuest(access, { displayName, clientId, askIfNamesake }) {
  const insert = async (write) => {
    if (askIfNamesake) checkNameIsNew(write.scorebook, displayName);
    const [guest] = await insertGuests(write, [{ guestName: displayName, clientId }]);
    return guest;
  };
  const { scorebook, record, created } = await createInGroup(access, Membership, clientId, insert);
  return { player: playerView(scorebook, record.playerId), created };
}

/** Leaves out names that are in use, so two people who paste one list add it once. */
function newNamesAmong(scorebook, guests) {
  const taken = new Set(everyoneIn(scorebook).map((player) => nameKey(player.displayName)));
  const names = [];
  for (const { displayName, allowNamesake } of guests) {
    const key = nameKey(displayName);
    if (allowNamesake || !taken.has(key)) names.push(tidyName(displayName));
    taken.add(key);
  }
  return names;
}

/** Adds a list of guests, all or none. Gives `{ players, created }`. */
export async function addGuestList(access, { guests, clientId }) {
  const addedTo = (scorebook) =>
    everyoneIn(scorebook).filter((player) => player.clientId === clientId);
  let created;
  const scorebook = await changeGroup(access, (write) => {
    const names = newNamesAmong(write.scorebook, guests);
    created = names.length > 0 && addedTo(write.scorebook).length === 0;
    const memberships = names.map((guestName) => ({ guestName, clientId }));
    return created ? insertGuests(write, memberships) : UNCHANGED;
  });
  return { players: addedTo(scorebook).map(({ id }) => playerView(scorebook, id)), created };
}

export async function editGuest(access, guestId, changes) {
  const scorebook = await changeGroup(access, async (write) => {
    const guest = listedGuest(write.scorebook, guestId);
    if (changesNothing(guest, changes)) return UNCHANGED;
    const { displayName = guest.displayName, active = guest.active } = changes;
    if (guest.active && !active) await deactivate(write, guest);
    if (!guest.active && active) checkRoomInGroup(write.scorebook);
    return updatePlayer(write, guestId, {
      guestName: displayName,
      ...(active && { active, leftOn: null }),
    });
  });
  return playerView(scorebook, guestId);
}

/** Where the scorebook names a guest, if it does anywhere. */
async function pastOf({ scorebook, session }, guestId) {
  const { group, roster, results, tournaments } = scorebook;
  if (results.some((result) => sideOf(result, guestId))) return 'a match';
  const ids = [guestId, ...roster.linkedTo(guestId).map(({ id }) => id)];
  if (tournaments.some(({ teams }) => teams.flat().some((id) => ids.includes(id)))) {
    return 'a tournament';
  }
  const deleted = await Match.exists({
    groupId: group._id,
    deletedAt: { $type: 'date' },
    $or: [{ teamA: { $in: ids } }, { teamB: { $in: ids } }],
  }).session(session);
  return deleted && 'a deleted match, which could be restored';
}

export const deleteGuest = (access, guestId) =>
  changeGroup(access, async (write) => {
    const { displayName } = listedGuest(write.scorebook, guestId);
    const past = await pastOf(write, guestId);
    if (past) {
      throw conflict(
        'GUEST_HAS_MATCHES',
        `${displayName} is in ${past}. Retire this guest instead, or merge them with another.`,
      );
    }
    return deleteGuests(write, [guestId]);
  });
