import { useQuery } from '@tanstack/react-query';
import { getAttendance, getMatchups } from '../../services/api/attendance';
import { groupQuery, groupQueryHook } from '../groupHooks';
import { useGroup } from '../useGroup';

const matchupsQuery = groupQuery('matchups', getMatchups);

/** Each takes a day. */
export const useAttendance = groupQueryHook(
  groupQuery('attendance', getAttendance, { dependsOnMatches: () => false }),
);
export const useMatchups = groupQueryHook(matchupsQuery);

const NOBODY = [];

const attendeesIn = ({ courts, sittingOut }) => [
  ...courts.flatMap(({ teamA, teamB, missing }) =>
    [...teamA, ...teamB].filter((id) => !missing?.includes(id)),
  ),
  ...sittingOut,
];

/** The ids on a day's list. They come from the matchups, which the Clubhouse keeps for offline use. */
export function useAttendeeIds(day) {
  const group = useGroup();
  const enabled = Boolean(group.attendanceSource && day);
  const { data } = useQuery({ ...matchupsQuery(group.id, day), enabled, select: attendeesIn });
  return (enabled && data) || NOBODY;
}
