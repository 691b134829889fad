import { request } from './client';

export const listWorkoutLogs = () => request('get', '/me/session-logs');

export const logWorkout = (sessionId) =>
  request('post', '/me/session-logs', { data: { sessionId } });
