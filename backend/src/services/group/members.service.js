import { conflict, invalid, notFound } from '../../utils/Refusal.js';
import { ERASURE_MS, eraseGroupRecords } from '../erasure.js';
import { roleIn } from '../ledger/access.js';
import { UNCHANGED, changeGroup, changeSetup } from '../ledger/writes.js';
import { activeMembers, deactivate, updatePlayer } from './enrolment.js';

const othersThan = (book, playerId) => activeMembers(book).filter(({ id }) => id !== playerId);
const isAdmin = (player) => player.role === 'admin';

function checkAnAdminRemains(book, playerId) {
  const others = othersThan(book, playerId);
  if (others.some(isAdmin)) return;
  throw conflict(
    'LAST_ADMIN',
    others.length > 0
      ? 'A group needs an admin. Make another member an admin first.'
      : 'You are this group’s only member. Invite someone and make them an admin, or delete the group.',
  );
}

// A linked guest's id is not followed here, so a stale screen can't act on the member by mistake.
function listedPlayer(book, playerId) {
  const player = book.roster.entry(playerId);
  if (!player || player.linkedTo) throw notFound();
  return player;
}

export const setRole = (access, playerId, role) =>
  changeSetup(access, (write) => {
    const player = listedPlayer(write.book, playerId);
    if (player.role === role) return UNCHANGED;
    if (player.guest || !player.active) {
      throw invalid('role', 'Only a current member can be an admin. Invite them to join first.');
    }
    if (role === 'member') checkAnAdminRemains(write.book, playerId);
    return updatePlayer(write, playerId, { role });
  });

export const removePlayer = (access, playerId) =>
  changeGroup(access.groupId, async (write) => {
    const { book } = write;
    roleIn(book, access);
    const player = listedPlayer(book, playerId);
    checkAnAdminRemains(book, playerId);
    if (player.active) await deactivate(write, player);
    if (!player.guest && playerId !== access.userId) {
      await updatePlayer(write, playerId, { barredCode: book.group.inviteCode });
    }
  });

export const leaveGroup = (access) => removePlayer(access, access.userId);

/** Takes a closing account out of a group, which gets a new admin or goes with it. */
export async function withdrawFromGroup(groupId, userId) {
  const withdraw = async (write) => {
    const player = write.book.roster.entry(userId);
    if (!player.active) return UNCHANGED;
    const others = othersThan(write.book, userId);
    if (others.length === 0) return eraseGroupRecords(groupId, write.session);
    if (!others.some(isAdmin)) {
      const [longestStanding] = others.sort((a, b) => a.activeSince - b.activeSince);
      await updatePlayer(write, longestStanding.id, { role: 'admin' });
    }
    return deactivate(write, player);
  };
  await changeGroup(groupId, withdraw, ERASURE_MS);
}
