import { Membership } from '../../models/membership.model.js';
import { deleteAccountFiles, deleteAccountRecords } from '../cascadeDelete.js';
import { eraseLinkedNames } from '../group/links.service.js';
import { withdrawFromGroup } from '../group/members.service.js';
import { markSetupChanged } from '../scorebook/writes.js';
import { changeAccount } from './lock.js';

/** Erases an account that is active in no group and gives it, or gives null. */
const eraseIfWithdrawn = (userId) =>
  changeAccount(userId, async (user, session) => {
    const memberships = await Membership.find({ playerId: userId }).session(session).lean();
    if (memberships.some((membership) => membership.active)) return null;
    const groupIds = memberships.map((membership) => membership.groupId);
    await markSetupChanged(groupIds, session);
    await eraseLinkedNames(groupIds, userId, session);
    await deleteAccountRecords(userId, session);
    return user;
  });

export async function deleteAccount(userId, mediaDir) {
  let erased = null;
  // Goes round again only if the same person joins a group from another device meanwhile.
  while (!erased) {
    const groupIds = await Membership.distinct('groupId', { playerId: userId, active: true });
    for (const groupId of groupIds) await withdrawFromGroup(groupId, userId);
    erased = await eraseIfWithdrawn(userId);
  }
  await deleteAccountFiles(erased, mediaDir);
}
