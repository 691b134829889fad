import { groupRequest } from './groups';

export const listTournaments = (groupId) => groupRequest('get', groupId, '/tournaments');
