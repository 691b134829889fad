import { groupRequest } from './groups';

export const playerPath = (playerId) => `/players/${encodeURIComponent(playerId)}`;

export const listPlayers = (groupId) => groupRequest('get', groupId, '/players');

export const setRole = (groupId, { playerId, role }) =>
  groupRequest('patch', groupId, playerPath(playerId), { data: { role } });

export const removePlayer = (groupId, playerId) =>
  groupRequest('delete', groupId, playerPath(playerId));

export const addGuest = (groupId, data) => groupRequest('post', groupId, '/guests', { data });

export const changeGuest = (groupId, { guestId, ...data }) =>
  groupRequest('patch', groupId, `/guests/${guestId}`, { data });

export const linkGuest = (groupId, { guestId, userId }) =>
  groupRequest('post', groupId, `/guests/${guestId}/link`, { data: { userId } });

export const unlinkGuest = (groupId, guestId) =>
  groupRequest('delete', groupId, `/guests/${guestId}/link`);
