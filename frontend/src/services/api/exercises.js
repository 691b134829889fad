import { request } from './client';

export const listExerciseLogs = () => request('get', '/me/session-logs');

export const logExercise = (sessionId) =>
  request('post', '/me/session-logs', { data: { sessionId } });
