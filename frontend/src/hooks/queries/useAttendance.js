import { getAttendance, getMatchups } from '../../services/api/attendance';
import { groupQuery } from './groupQueries';
import { groupHook } from './useGroupData';

/** Each takes a day. */
export const useAttendance = groupHook(groupQuery('attendance', getAttendance));
export const useMatchups = groupHook(groupQuery('matchups', getMatchups));
