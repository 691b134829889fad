import { groupRequest } from './groups';

export const listSeasons = (groupId) => groupRequest('get', groupId, '/seasons');
export const postSeason = (groupId, data) => groupRequest('post', groupId, '/seasons', { data });

export const changeSeason = (groupId, { id, ...data }) =>
  groupRequest('patch', groupId, `/seasons/${id}`, { data });
