import { request } from './client';

export const listExerciseLogs = () => request('get', '/me/session-logs');

/** One that has gone already, as after a lost reply, counts as deleted. */
export const deleteExerciseLog = (logId) =>
  request('delete', `/me/session-logs/${logId}`).catch((error) => {
    if (error.status !== 404) throw error;
  });
