import { groupRequest } from './groups';

export const listSeasons = (groupId) => groupRequest('get', groupId, '/seasons');
