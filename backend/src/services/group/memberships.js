import { LIMITS, utcDay } from '@doubles/rules';
import { newId } from '../../models/define.js';
import { Group } from '../../models/group.model.js';
import { Membership } from '../../models/membership.model.js';
import { conflict } from '../../utils/HttpError.js';

export const activeMembers = (scorebook) =>
  scorebook.roster.players.filter((player) => player.active && !player.guest);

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
