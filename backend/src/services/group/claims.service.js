import { conflict, invalid, notAllowed } from '../../utils/HttpError.js';
import { UNCHANGED, changeGroup, changesNothing } from '../scorebook/writes.js';
import { checkNeverTogether, makeLinks } from './links.service.js';
import { NO_CLAIM, listedPlayer, updatePlayer } from './memberships.js';
import { playerView } from './views.js';

// A "claim" is a member's request to be linked to a guest. It moves nothing until it is approved.

async function changeClaim(access, playerId, change) {
  const scorebook = await changeGroup(access, (write) =>
    change(write, listedPlayer(write.scorebook, playerId)),
  );
  return playerView(scorebook, playerId);
}

export const claimGuest = (access, playerId, { guestId }) =>
  changeClaim(access, playerId, (write, member) => {
    if (playerId !== write.userId) throw notAllowed('You can say only who you are yourself.');
    const { roster } = write.scorebook;
    const guest = roster.entry(guestId);
    if (guest?.linkedTo && roster.resolve(guestId) === playerId) return UNCHANGED;
    if (!guest?.guest || guest.linkedTo) {
      throw invalid('guestId', 'That name is no longer one of this group’s guests. Choose again.');
    }
    const links = [{ guestId, playerId }];
    if (write.role === 'admin') return makeLinks(write, links);
    if (member.claimedGuestId === guestId) return UNCHANGED;
    checkNeverTogether(write.scorebook, links);
    return updatePlayer(write, playerId, { ...NO_CLAIM, claimedGuestId: guestId });
  });

/** Its maker withdraws a claim, or has read that it was declined. An admin declines it. */
export const endClaim = (access, playerId) =>
  changeClaim(access, playerId, (write, { claimedGuestId = null, declinedGuestId = null }) => {
    const isOwn = playerId === write.userId;
    if (!isOwn && write.role !== 'admin') {
      throw notAllowed('Only an admin can decline someone else’s claim.');
    }
    const ended = isOwn
      ? NO_CLAIM
      : { claimedGuestId: null, declinedGuestId: claimedGuestId ?? declinedGuestId };
    return changesNothing({ claimedGuestId, declinedGuestId }, ended)
      ? UNCHANGED
      : updatePlayer(write, playerId, ended);
  });

/** Approves exactly the claims that the admin saw, all or none. Gives their members. */
export async function approveClaims(access, { claims }) {
  const scorebook = await changeGroup(access, (write) => {
    const { roster } = write.scorebook;
    const undecided = claims.filter(({ guestId, playerId }) => {
      const member = listedPlayer(write.scorebook, playerId);
      if (member.claimedGuestId === guestId) return true;
      if (roster.entry(guestId)?.linkedTo === playerId) return false;
      throw conflict(
        'CLAIM_CHANGED',
        `${member.displayName}’s claim has just changed, so nothing was approved. Look again.`,
      );
    });
    return undecided.length > 0 ? makeLinks(write, undecided) : UNCHANGED;
  });
  return claims.map(({ playerId }) => playerView(scorebook, playerId));
}
