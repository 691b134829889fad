import { LIMITS, utcDay } from '@doubles/rules';
import { Group } from '../../models/group.model.js';
import { Membership } from '../../models/membership.model.js';
import { conflict } from '../../utils/HttpError.js';

export const activeMembers = (scorebook) =>
  scorebook.roster.players.filter((player) => player.active && !player.guest);

export const updatePlayer = ({ scorebook, session }, playerId, changes) =>
  Membership.updateOne({ groupId: scorebook.group._id, playerId }, changes, { session });

export function checkRoomInGroup(scorebook) {
  if (scorebook.roster.players.filter((player) => player.active).length >= LIMITS.playersPerGroup) {
    throw conflict(
      'GROUP_FULL',
      `This group is full, with ${LIMITS.playersPerGroup} players. An admin can make room by removing someone.`,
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
