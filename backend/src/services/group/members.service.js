import { conflict, invalid } from '../../utils/HttpError.js';
import { deleteGroupRecords } from '../cascadeDelete.js';
import { UNCHANGED, changeGroupWithoutRoleCheck, changeGroup } from '../scorebook/writes.js';
import { activeMembers, deactivate, listedPlayer, updatePlayer } from './memberships.js';

const othersThan = (scorebook, playerId) =>
  activeMembers(scorebook).filter(({ id }) => id !== playerId);
const isAdmin = (player) => player.role === 'admin';

function checkAnAdminRemains(scorebook, playerId) {
  const others = othersThan(scorebook, playerId);
  if (others.some(isAdmin)) return;
  throw conflict(
    'LAST_ADMIN',
    others.length > 0
      ? 'A group needs an admin. Make another member an admin first.'
      : 'You are this group’s only member. Invite someone and make them an admin, or delete the group.',
  );
}

export const setRole = (access, playerId, role) =>
  changeGroup(access, (write) => {
    const player = listedPlayer(write.scorebook, playerId);
    if (player.role === role) return UNCHANGED;
    if (player.guest || !player.active) {
      throw invalid('role', 'Only a current member can be an admin. Invite them to join first.');
    }
    if (role === 'member') checkAnAdminRemains(write.scorebook, playerId);
    return updatePlayer(write, playerId, { role });
  });

export const removePlayer = (access, playerId) =>
  changeGroup(access, async (write) => {
    const { scorebook } = write;
    const player = listedPlayer(scorebook, playerId);
    checkAnAdminRemains(scorebook, playerId);
    const barredCode = scorebook.group.inviteCode;
    const mustBar = !player.guest && playerId !== access.userId && player.barredCode !== barredCode;
    if (!player.active && !mustBar) return UNCHANGED;
    if (player.active) await deactivate(write, player);
    return mustBar && updatePlayer(write, playerId, { barredCode });
  });

export const leaveGroup = (access) => removePlayer(access, access.userId);

/** Takes a closing account out of a group, which gets a new admin or goes with it. */
export async function withdrawFromGroup(groupId, userId) {
  const withdraw = async (write) => {
    const player = write.scorebook.roster.entry(userId);
    if (!player.active) return UNCHANGED;
    const others = othersThan(write.scorebook, userId);
    if (others.length === 0) return deleteGroupRecords(groupId, write.session);
    if (!others.some(isAdmin)) {
      const [longestStanding] = others.sort((a, b) => a.activeSince - b.activeSince);
      await updatePlayer(write, longestStanding.id, { role: 'admin' });
    }
    return deactivate(write, player);
  };
  await changeGroupWithoutRoleCheck(groupId, withdraw);
}
