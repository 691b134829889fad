import { LIMITS, utcDay } from '@doubles/rules';
import { newId } from '../../models/define.js';
import { Group } from '../../models/group.model.js';
import { Membership } from '../../models/membership.model.js';
import { conflict, notFound } from '../../utils/HttpError.js';

export const NO_CLAIM = { claimedGuestId: null, declinedGuestId: null };

export const activeMembers = (scorebook) =>
  scorebook.roster.players.filter((player) => player.active && !player.guest);

// A linked guest's id is not followed here, so a stale screen can't act on the member by mistake.
export function listedPlayer({ roster }, playerId) {
  const player = roster.entry(playerId);
  if (!player || player.linkedTo) throw notFound();
  return player;
}

export const updatePlayer = ({ scorebook, session }, playerId, changes) =>
  Membership.updateOne({ groupId: scorebook.group._id, playerId }, changes, { session });

const roomText = (room) => (room > 0 ? `has room for only ${room} more` : 'is full');

/** Refuses `count` more active players than the group has room for. */
export function checkRoomInGroup({ roster }, count = 1) {
  const room = LIMITS.playersPerGroup - roster.players.filter((player) => player.active).length;
  if (count > 0 && count > room) {
    throw conflict(
      'GROUP_FULL',
      `This group ${roomText(room)}: it can have ${LIMITS.playersPerGroup} players. An admin can make room by removing someone.`,
    );
  }
}

/** Refuses `count` players who are new to the group, `activeCount` of whom will be active. */
export function checkRoomForNewPlayers(scorebook, count, activeCount = count) {
  checkRoomInGroup(scorebook, activeCount);
  const { players, linkedGuests } = scorebook.roster;
  const room = LIMITS.playersEverInGroup - players.length - linkedGuests.length;
  if (count > 0 && count > room) {
    throw conflict(
      'GROUP_FULL',
      `This group ${roomText(room)}: it can list ${LIMITS.playersEverInGroup} players, past ones included. An admin can make room by deleting guests who never played.`,
    );
  }
}

/** Refuses an account that can't take on another group. The transaction must hold the account. */
export async function checkAccountCanJoin(user, session) {
  if (!user.displayName) {
    throw conflict('PROFILE_NEEDED', 'Add your name to your profile first.');
  }
  const held = await Membership.countDocuments({ playerId: user._id, active: true }, { session });
  if (held >= LIMITS.groupsPerUser) {
    throw conflict(
      'GROUP_LIMIT',
      `You can be in at most ${LIMITS.groupsPerUser} groups. Leave one to make room.`,
    );
  }
}

const countMembers = (groupId, change, session) =>
  Group.updateOne({ _id: groupId }, { $inc: { memberCount: change } }, { session });

/** Makes someone an active member, for the first time or again. */
export async function activateMember({ groupId, userId, role, revision, session }) {
  await Membership.updateOne(
    { groupId, playerId: userId },
    {
      $set: { role, active: true, activeSince: new Date(), leftOn: null, barredCode: null },
      $setOnInsert: { order: revision },
    },
    { upsert: true, session },
  );
  await countMembers(groupId, 1, session);
}

/** Makes an active member or guest inactive. Their matches and rating stay. */
export async function deactivate(write, player) {
  await updatePlayer(write, player.id, {
    active: false,
    role: 'member',
    leftOn: utcDay(Date.now()),
    ...NO_CLAIM,
  });
  if (!player.guest) await countMembers(write.scorebook.group._id, -1, write.session);
}

/**
 * Adds guests, each `{ guestName }` and any other of a membership's fields, if there is room for
 * them all. Gives their memberships.
 */
export async function insertGuests({ scorebook, revision, session }, guests) {
  const activeCount = guests.filter(({ active = true }) => active).length;
  checkRoomForNewPlayers(scorebook, guests.length, activeCount);
  const common = { groupId: scorebook.group._id, order: revision };
  const memberships = guests.map((guest) => ({ ...common, playerId: newId(), ...guest }));
  return Membership.insertMany(memberships, { session });
}

/** Declines every claim on these guests, who are about to leave the list of players. */
export const declineClaimsOn = ({ scorebook, session }, guestIds) =>
  Membership.updateMany(
    { groupId: scorebook.group._id, claimedGuestId: { $in: guestIds } },
    [{ $set: { declinedGuestId: '$claimedGuestId', claimedGuestId: null } }],
    { session, updatePipeline: true },
  );

/** Erases listed guests whom no match or tournament names, with any who were merged into them. */
export async function deleteGuests(write, guestIds) {
  const { group, roster } = write.scorebook;
  const mergedIds = guestIds.flatMap((id) => roster.linkedTo(id)).map(({ id }) => id);
  await declineClaimsOn(write, guestIds);
  await Membership.deleteMany(
    { groupId: group._id, playerId: { $in: [...guestIds, ...mergedIds] } },
    { session: write.session },
  );
}
