import { groupRequest } from './groups';

export const connectAttendance = (groupId, data) =>
  groupRequest('put', groupId, '/attendance-source', { data });

export const disconnectAttendance = (groupId) =>
  groupRequest('delete', groupId, '/attendance-source');

export const getAttendance = (groupId, date) => groupRequest('get', groupId, `/attendance/${date}`);

/** Replaces a day's list with `attendees` (player ids) or `emails`. */
export const putAttendance = (groupId, { date, ...data }) =>
  groupRequest('put', groupId, `/attendance/${date}`, { data });

/** Puts the players in `add` on a day's list, and takes those in `remove` off it. */
export const changeAttendance = (groupId, { date, ...data }) =>
  groupRequest('patch', groupId, `/attendance/${date}`, { data });

export const putRound = (groupId, { date, ...data }) =>
  groupRequest('put', groupId, `/attendance/${date}/round`, { data });

export const getMatchups = (groupId, date) =>
  groupRequest('get', groupId, '/matchups', { params: { date } });
