import { getAttendance, getMatchups } from '../../services/api/attendance';
import { groupQuery, groupQueryHook } from '../groupHooks';

/** Each takes a day. */
export const useAttendance = groupQueryHook(groupQuery('attendance', getAttendance));
export const useMatchups = groupQueryHook(groupQuery('matchups', getMatchups));
