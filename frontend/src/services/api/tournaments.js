import { groupRequest } from './groups';
import { postOnce } from './lostReply';

export const listTournaments = (groupId) => groupRequest('get', groupId, '/tournaments');

export const postTournament = (groupId, data) => postOnce(`/groups/${groupId}/tournaments`, data);

export const putTournament = (groupId, { id, ...data }) =>
  groupRequest('put', groupId, `/tournaments/${id}`, { data });

export const startTournament = (groupId, tournamentId) =>
  groupRequest('post', groupId, `/tournaments/${tournamentId}/start`);

export const deleteTournament = (groupId, tournamentId) =>
  groupRequest('delete', groupId, `/tournaments/${tournamentId}`);

export const putAward = (groupId, { tournamentId, slotId, awardedTo }, options) =>
  groupRequest('put', groupId, `/tournaments/${tournamentId}/slots/${slotId}`, {
    data: { awardedTo },
    ...options,
  });
