import { appearancesIn } from '@doubles/rules';
import { memoize } from '../../utils/memoize.js';
import { photoUrlOf } from '../account/photoFiles.js';
import { foldOf } from '../scorebook/results.js';

const appearancesOf = memoize(appearancesIn);

export function groupView(group, role, publicUrl) {
  const inviteCode = role === 'admin' ? group.inviteCode : null;
  return {
    id: group._id,
    name: group.name,
    role,
    inviteCode,
    inviteUrl: inviteCode && `${publicUrl}/join/${inviteCode}`,
    memberCount: group.memberCount,
    revision: group.revision,
    setupRevision: group.setupRevision,
    attendanceSource: group.attendanceSource,
  };
}

/** The group as one of the scorebook's members sees it. */
export const groupViewFor = (scorebook, userId, publicUrl) =>
  groupView(scorebook.group, scorebook.roster.entry(userId).role, publicUrl);

export function playerView({ roster, results }, playerId) {
  const player = roster.find(playerId);
  const appearances = appearancesOf(results, foldOf(results)).get(player.id);
  return {
    id: player.id,
    displayName: player.displayName,
    photoUrl: photoUrlOf(player.photoFile),
    role: player.role,
    rating: foldOf(results).ratingOf(player.id),
    active: player.active,
    guest: player.guest,
    joinedAt: player.joinedAt,
    activeSince: player.activeSince,
    leftOn: player.leftOn,
    lastPlayedOn: appearances?.lastPlayedOn ?? null,
    matchCount: appearances?.matchCount ?? 0,
    ratedCount: appearances?.ratedCount ?? 0,
    linkedGuests: roster.linkedTo(player.id).map(({ id, displayName, linkedTo }) => ({
      id,
      displayName,
      ...(linkedTo !== player.id && { via: linkedTo }),
    })),
    claimedGuestId: player.claimedGuestId ?? null,
    declinedGuestId: player.declinedGuestId ?? null,
  };
}

export const playerViews = (scorebook) =>
  scorebook.roster.players.map((player) => playerView(scorebook, player.id));
