import { FORMER_PLAYER } from '@doubles/rules';
import groupBy from 'lodash/groupBy.js';
import { Membership } from '../../models/membership.model.js';
import { Season } from '../../models/season.model.js';
import { Tournament } from '../../models/tournament.model.js';
import { User } from '../../models/user.model.js';

// Guests who are added together share an `order`.
const inGroup = (Model, groupId) => Model.find({ groupId }).sort({ order: 1, _id: 1 }).lean();
const withId = ({ _id, ...fields }) => ({ id: _id, ...fields });

async function loadPlayers(groupId) {
  const memberships = await inGroup(Membership, groupId);
  const playerIds = memberships.map((membership) => membership.playerId);
  const users = await User.find({ _id: { $in: playerIds } }, 'displayName photoFile').lean();
  const usersById = new Map(users.map((user) => [user._id, user]));
  return memberships.map(({ _id, playerId, guestName, ...membership }) => ({
    ...membership,
    id: playerId,
    guest: guestName !== null,
    displayName: guestName ?? usersById.get(playerId)?.displayName ?? FORMER_PLAYER,
    photoFile: usersById.get(playerId)?.photoFile ?? null,
  }));
}

/** A Map from each id to the player at the end of its chain of links. No link is walked twice. */
function chainEnds(byId) {
  const ends = new Map();
  for (let player of byId.values()) {
    const chain = [];
    while (player.linkedTo && !ends.has(player.id)) {
      chain.push(player);
      player = byId.get(player.linkedTo);
    }
    const end = ends.get(player.id) ?? player;
    for (const { id } of [...chain, player]) ends.set(id, end);
  }
  return ends;
}

function rosterOf(everyone) {
  const byId = new Map(everyone.map((player) => [player.id, player]));
  const ends = chainEnds(byId);
  const resolve = (id) => ends.get(id)?.id ?? id;
  const linkedGuests = everyone.filter((player) => player.linkedTo);
  const guestsBehind = groupBy(linkedGuests, ({ id }) => resolve(id));
  return {
    /** Those who are listed, in first-join order. A linked guest is not among them. */
    players: everyone.filter((player) => !player.linkedTo),
    linkedGuests,
    /** The guests whose links end at a listed player. */
    linkedTo: (id) => guestsBehind[id] ?? [],
    /** Equal for two rosters that resolve every id alike. */
    links: linkedGuests.map(({ id }) => id + resolve(id)).join(),
    /** The member or guest with exactly this id. */
    entry: (id) => byId.get(id),
    /** The player that an id stands for, following guests' links. */
    find: (id) => ends.get(id),
    resolve,
  };
}

/** Everything about a group but its matches. Seasons and tournaments come oldest first. */
export async function loadSetup(groupId) {
  const [players, seasons, tournaments] = await Promise.all([
    loadPlayers(groupId),
    inGroup(Season, groupId),
    inGroup(Tournament, groupId),
  ]);
  return {
    roster: rosterOf(players),
    seasons: seasons.map(withId),
    tournaments: tournaments.map(withId),
  };
}
