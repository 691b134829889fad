import { groupRequest } from './groups';
import { postOnce } from './lostReply';

export const playerPath = (playerId) => `/players/${encodeURIComponent(playerId)}`;

export const listPlayers = (groupId) => groupRequest('get', groupId, '/players');

export const setRole = (groupId, { playerId, role }) =>
  groupRequest('patch', groupId, playerPath(playerId), { data: { role } });

export const removePlayer = (groupId, playerId) =>
  groupRequest('delete', groupId, playerPath(playerId));

export const addGuest = (groupId, data) => postOnce(`/groups/${groupId}/guests`, data);

export const addGuestList = (groupId, guests) =>
  postOnce(`/groups/${groupId}/guests/batch`, { guests });

export const deleteGuest = (groupId, guestId) =>
  groupRequest('delete', groupId, `/guests/${guestId}`);

export const changeGuest = (groupId, { guestId, ...data }) =>
  groupRequest('patch', groupId, `/guests/${guestId}`, { data });

export const linkGuest = (groupId, { guestId, userId }) =>
  groupRequest('post', groupId, `/guests/${guestId}/link`, { data: { userId } });

export const unlinkGuest = (groupId, guestId) =>
  groupRequest('delete', groupId, `/guests/${guestId}/link`);

export const claimGuest = (groupId, { playerId, guestId }) =>
  groupRequest('put', groupId, `${playerPath(playerId)}/claim`, { data: { guestId } });

export const endClaim = (groupId, playerId) =>
  groupRequest('delete', groupId, `${playerPath(playerId)}/claim`);

export const approveClaims = (groupId, claims) =>
  groupRequest('post', groupId, '/claims/approve', { data: { claims } });
