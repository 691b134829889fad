import { groupRequest } from './groups';
import { postOnce } from './lostReply';

export const listCoachMessages = (groupId) => groupRequest('get', groupId, '/coach-messages');
export const sendCoachMessage = (data) => postOnce('/coach/messages', data);
