import { groupRequest } from './groups';

export const listTournaments = (groupId) => groupRequest('get', groupId, '/tournaments');

export const postTournament = (groupId, data) =>
  groupRequest('post', groupId, '/tournaments', { data });

export const startTournament = (groupId, tournamentId) =>
  groupRequest('post', groupId, `/tournaments/${tournamentId}/start`);

export const deleteTournament = (groupId, tournamentId) =>
  groupRequest('delete', groupId, `/tournaments/${tournamentId}`);
