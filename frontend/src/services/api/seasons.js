import { groupRequest } from './groups';

export const listSeasons = (groupId) => groupRequest('get', groupId, '/seasons');
export const postSeason = (groupId, data) => groupRequest('post', groupId, '/seasons', { data });

export const changeSeason = (groupId, { id, ...data }) =>
  groupRequest('patch', groupId, `/seasons/${id}`, { data });

export const deleteSeason = (groupId, id) => groupRequest('delete', groupId, `/seasons/${id}`);

export const getSeasonPreview = (groupId, params) =>
  groupRequest('get', groupId, '/seasons/preview', { params });
