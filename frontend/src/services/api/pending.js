import { request } from './client';
import { groupRequest } from './groups';

// The calls that deliver pending guests and exercise logs. `auth` pins the account.

export const postGuest = (groupId, data, auth) =>
  groupRequest('post', groupId, '/guests', { data, ...auth });

export const postExerciseLog = (data, auth) =>
  request('post', '/me/session-logs', { data, ...auth });

export const deleteExerciseLog = (logId, auth) =>
  request('delete', `/me/session-logs/${logId}`, auth);
