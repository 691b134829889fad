import { useQuery } from '@tanstack/react-query';
import {
  changeAttendance,
  connectAttendance,
  disconnectAttendance,
  getAttendance,
  getMatchups,
  putRound,
} from '../../services/api/attendance';
import { groupMutationHook, groupQuery, groupQueryHook } from '../groupHooks';
import { useGroup } from '../useGroup';

const matchupsQuery = groupQuery('matchups', getMatchups, {
  dependsOnMatches: ({ courts }) => courts.length > 0,
});

/** Each takes a day. */
export const useAttendance = groupQueryHook(
  groupQuery('attendance', getAttendance, { dependsOnMatches: () => false }),
);
export const useMatchups = groupQueryHook(matchupsQuery);

export const useConnectAttendance = groupMutationHook(connectAttendance);
export const useDisconnectAttendance = groupMutationHook(disconnectAttendance);
export const useChangeAttendance = groupMutationHook(changeAttendance);

export const useSetRound = groupMutationHook(putRound, {
  async findResult(groupId, { date, round, courts }) {
    const matchups = await getMatchups(groupId, date);
    const isDone = courts === undefined ? matchups.round === round : matchups.courtLimit === courts;
    return isDone && matchups;
  },
});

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
