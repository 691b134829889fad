import { request } from './client';
import { groupRequest } from './groups';

export const listCoachMessages = (groupId) => groupRequest('get', groupId, '/coach-messages');
export const sendCoachMessage = (data) => request('post', '/coach/messages', { data });
