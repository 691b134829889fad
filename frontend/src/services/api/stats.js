import { groupRequest } from './groups';
import { playerPath } from './players';

export const getPlayer = (groupId, playerId) => groupRequest('get', groupId, playerPath(playerId));

export const getStandings = (groupId, seasonId) =>
  groupRequest('get', groupId, '/standings', { params: { seasonId } });

export const getHeadToHead = (groupId, params) =>
  groupRequest('get', groupId, '/head-to-head', { params });
