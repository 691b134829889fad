import { groupRequest } from './groups';

const matchPath = (matchId) => `/matches/${encodeURIComponent(matchId)}`;

export const listMatches = (groupId, params) =>
  groupRequest('get', groupId, '/matches', { params });
export const listDeletedMatches = (groupId) => groupRequest('get', groupId, '/deleted-matches');

export const getMatch = (groupId, matchId, options) =>
  groupRequest('get', groupId, matchPath(matchId), options);

export const postMatch = (groupId, data, options) =>
  groupRequest('post', groupId, '/matches', { data, ...options });

export function putMatch(
  groupId,
  { id, version, playedOn, teamA, teamB, sets, seasonId },
  options,
) {
  const data = { version, playedOn, teamA, teamB, sets, seasonId };
  return groupRequest('put', groupId, matchPath(id), { data, ...options });
}

export const deleteMatch = (groupId, matchId, options) =>
  groupRequest('delete', groupId, matchPath(matchId), options);

export const restoreMatch = (groupId, matchId) =>
  groupRequest('post', groupId, `${matchPath(matchId)}/restore`);
