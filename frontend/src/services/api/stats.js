import { groupRequest } from './groups';
import { playerPath } from './players';

export const getPlayer = (groupId, playerId) => groupRequest('get', groupId, playerPath(playerId));

export const getStandings = (groupId, seasonId) =>
  groupRequest('get', groupId, '/standings', { params: { seasonId } });

export const getHeadToHead = (groupId, params) =>
  groupRequest('get', groupId, '/head-to-head', { params });

export const listMeetings = (groupId, params) =>
  groupRequest('get', groupId, '/meetings', { params });

export const getDay = (groupId, date) => groupRequest('get', groupId, `/days/${date}`);
