import { groupRequest } from './groups';

const matchPath = (matchId) => `/matches/${encodeURIComponent(matchId)}`;

export const listMatches = (groupId, params) =>
  groupRequest('get', groupId, '/matches', { params });
export const listDeletedMatches = (groupId) => groupRequest('get', groupId, '/deleted-matches');

export const getMatch = (groupId, matchId, options) =>
  groupRequest('get', groupId, matchPath(matchId), options);

/** The match, or null if it has been deleted. */
export const findMatch = (groupId, matchId, options) =>
  getMatch(groupId, matchId, options).catch((error) => {
    if (error.status !== 404) throw error;
    return null;
  });

export const postMatch = (groupId, data, options) =>
  groupRequest('post', groupId, '/matches', { data, ...options });

/** Replaces `match`, as it was at its `version`, with `entry`. */
export function putMatch(match, entry, options) {
  const { playedOn, teamA, teamB, sets, seasonId, tournamentMatchId, allowDuplicate } = entry;
  const data = {
    version: match.version,
    playedOn,
    teamA,
    teamB,
    sets,
    seasonId,
    // Left out unless they matter, so that an ordinary edit suits a server that predates them.
    ...(tournamentMatchId !== match.tournamentMatchId && { tournamentMatchId }),
    ...(allowDuplicate && { allowDuplicate }),
  };
  return groupRequest('put', match.groupId, matchPath(match.id), { data, ...options });
}

export const deleteMatch = ({ groupId, id }, options) =>
  groupRequest('delete', groupId, matchPath(id), options);

export const restoreMatch = ({ groupId, id }, data) =>
  groupRequest('post', groupId, `${matchPath(id)}/restore`, { data });
