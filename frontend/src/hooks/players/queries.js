import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryClient } from '../../cache/queryClient';
import * as api from '../../services/api/players';
import { currentUserId } from '../../store/account';
import { buildRoster } from '../../utils/roster';
import { groupMutationHook, groupQuery, groupQueryHook } from '../groupHooks';
import { usePendingGuests } from '../matches/usePending';

export const playersQuery = groupQuery('players', api.listPlayers);
export const usePlayers = groupQueryHook(playersQuery);

/** A group's roster, with the guests who are still on this device. Null until it is known. */
export function useGroupRoster(groupId) {
  const players = useQuery({ ...playersQuery(groupId), enabled: Boolean(groupId) }).data;
  const pendingGuests = usePendingGuests(groupId);
  return useMemo(
    () => (players ? buildRoster(players, pendingGuests) : null),
    [players, pendingGuests],
  );
}

/** "Claim" if someone who has just joined may be one of the group's guests. */
export async function screenAfterJoining(groupId) {
  const players = await queryClient.fetchQuery(playersQuery(groupId)).catch(() => []);
  const isNew = players.some(({ id, matchCount }) => id === currentUserId() && matchCount === 0);
  return isNew && players.some(({ guest, active }) => guest && active) ? 'Claim' : undefined;
}

/** A write whose lost reply the list of players settles. `find(id)` follows links. */
const playerMutationHook = (send, hasHappened) =>
  groupMutationHook(send, {
    async findResult(groupId, input) {
      const { find } = buildRoster(await api.listPlayers(groupId));
      return hasHappened(find, input);
    },
  });

const isLinked = (find, guestId, playerId) => find(guestId)?.id === playerId;

// Sending it again is the way to find out, as the repeat has the same clientId.
const creationHook = (send) => groupMutationHook(send, { findResult: send });

export const useCreateGuest = creationHook(api.addGuest);
export const useCreateGuestList = creationHook(api.addGuestList);

export const useSetRole = playerMutationHook(
  api.setRole,
  (find, { playerId, role }) => find(playerId)?.role === role,
);

export const useRemovePlayer = playerMutationHook(
  api.removePlayer,
  (find, playerId) => find(playerId)?.active === false,
);

export const useChangeGuest = playerMutationHook(api.changeGuest, (find, { guestId, ...changes }) =>
  Object.entries({ id: guestId, ...changes }).every(
    ([name, value]) => find(guestId)?.[name] === value,
  ),
);

export const useDeleteGuest = playerMutationHook(api.deleteGuest, (find, id) => !find(id));

export const useLinkGuest = playerMutationHook(api.linkGuest, (find, { guestId, userId }) =>
  isLinked(find, guestId, userId),
);

export const useUnlinkGuest = playerMutationHook(
  api.unlinkGuest,
  (find, guestId) => find(guestId)?.id === guestId,
);

export const useClaimGuest = playerMutationHook(
  api.claimGuest,
  (find, { playerId, guestId }) =>
    find(playerId)?.claimedGuestId === guestId || isLinked(find, guestId, playerId),
);

export const useEndClaim = playerMutationHook(api.endClaim, (find, playerId) => {
  const { claimedGuestId, declinedGuestId } = find(playerId);
  return !claimedGuestId && !(playerId === currentUserId() && declinedGuestId);
});

export const useApproveClaims = playerMutationHook(api.approveClaims, (find, claims) =>
  claims.every(({ guestId, playerId }) => isLinked(find, guestId, playerId)),
);
