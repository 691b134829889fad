import { randomInt } from 'node:crypto';
import { drawInviteCode, yearEndFrom } from '@doubles/rules';
import { Group } from '../../models/group.model.js';
import { Membership } from '../../models/membership.model.js';
import { Season } from '../../models/season.model.js';
import { conflict } from '../../utils/HttpError.js';
import { batchLoader } from '../../utils/batchLoader.js';
import { changeAccount } from '../account/lock.js';
import { deleteGroupRecords } from '../cascadeDelete.js';
import { createOnce } from '../createOnce.js';
import { roleIn } from '../scorebook/access.js';
import { latestScorebook } from '../scorebook/cache.js';
import { DELETED, UNCHANGED, changeGroup, changesNothing } from '../scorebook/writes.js';
import { activeMembers, checkAccountCanJoin, activateMember } from './memberships.js';

async function unusedInviteCode() {
  const inviteCode = drawInviteCode(randomInt);
  return (await Group.exists({ inviteCode })) ? unusedInviteCode() : inviteCode;
}

const findMemberships = batchLoader((userIds) =>
  Membership.aggregate()
    .match({ playerId: { $in: userIds }, active: true })
    .sort({ activeSince: 1, _id: 1 })
    .lookup({ from: 'groups', localField: 'groupId', foreignField: '_id', as: 'group' })
    .unwind('group')
    .group({ _id: '$playerId', held: { $push: { group: '$group', role: '$role' } } }),
);

/** The caller's groups in the order joined, each as `{ group, role }`. */
export const listGroups = async (userId) => (await findMemberships(userId))?.held ?? [];

async function insertGroup(user, { name, seasonName, today, clientId }, session) {
  await checkAccountCanJoin(user, session);
  const group = await Group.insertOne(
    { name, inviteCode: await unusedInviteCode(), createdBy: user._id, clientId },
    { session },
  );
  const { _id: groupId, revision } = group;
  await activateMember({ groupId, userId: user._id, role: 'admin', revision, session });
  await Season.insertOne(
    { groupId, order: revision, name: seasonName, startDate: today, endDate: yearEndFrom(today) },
    { session },
  );
  return group;
}

/** Gives `{ scorebook, created }`. */
export async function createGroup(userId, input) {
  const key = { createdBy: userId, clientId: input.clientId };
  const { record, created } = await changeAccount(userId, (user, session) =>
    createOnce(Group, key, session, () => insertGroup(user, input, session)),
  );
  const scorebook = await latestScorebook(record._id);
  // A late repeat must not show the group to a founder who has since left it.
  roleIn(scorebook, { userId });
  return { scorebook, created };
}

export const updateGroup = (access, changes) =>
  changeGroup(access, ({ scorebook, session }) =>
    changesNothing(scorebook.group, changes)
      ? UNCHANGED
      : Group.updateOne({ _id: access.groupId }, changes, { session }),
  );

export const rotateInviteCode = async (access) =>
  updateGroup(access, { inviteCode: await unusedInviteCode() });

export async function deleteGroup(access) {
  const erase = async ({ scorebook, session }) => {
    if (activeMembers(scorebook).length > 1) {
      throw conflict(
        'GROUP_NOT_EMPTY',
        'A group can be deleted only by its last member. Remove the others first, or leave it.',
      );
    }
    await deleteGroupRecords(access.groupId, session);
    return DELETED;
  };
  await changeGroup(access, erase);
}
