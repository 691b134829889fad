import { isDeepStrictEqual } from 'node:util';
import { tidyEmail, utcDay } from '@doubles/rules';
import { Attendance } from '../models/attendance.model.js';
import { Group } from '../models/group.model.js';
import { User } from '../models/user.model.js';
import { updateGroup } from './group/groups.service.js';
import { UNCHANGED, changeGroup } from './scorebook/writes.js';
import { activeAmong, findDay, matchesOn, redrawnIfUnplayed, storeDay } from './matchups/day.js';

export const connectSource = (access, { type, calendarEventSeriesId }) =>
  updateGroup(access, {
    attendanceSource: {
      type,
      ...(type === 'calendar' && { calendarEventSeriesId }),
      connectedBy: access.userId,
    },
  });

export const disconnectSource = (access) =>
  changeGroup(access, async ({ scorebook, session }) => {
    await Group.updateOne({ _id: access.groupId }, { attendanceSource: null }, { session });
    // Otherwise the old source's coming days would be suggested under the next one.
    const { deletedCount } = await Attendance.deleteMany({ groupId: access.groupId }, { session });
    return !scorebook.group.attendanceSource && deletedCount === 0 ? UNCHANGED : undefined;
  });

const listView = (scorebook, { date, attendees, updatedAt }) => ({
  date,
  attendees: activeAmong(scorebook, attendees),
  updatedAt,
});

export const readAttendance = async (scorebook, date) =>
  listView(scorebook, await findDay(scorebook.group._id, date));

/** Replaces a day's list with `edit(storedIds, roster)`. */
async function changeList(access, date, edit) {
  let day;
  const after = await changeGroup(access, async ({ scorebook, revision, session }) => {
    const { roster, group } = scorebook;
    day = await findDay(access.groupId, date, session);
    const attendees = [...new Set(edit(day.attendees, roster))].filter(
      (id) => roster.find(id)?.active,
    );
    const [was, is] = [day.attendees, attendees].map((ids) => activeAmong(scorebook, ids));
    if (day.updatedAt && isDeepStrictEqual(was, is)) return UNCHANGED;

    day = { ...day, attendees, updatedAt: new Date() };
    // A day that is still to come is drawn when it is first seen, by the ratings of that time.
    const isAhead = date > utcDay(Date.now()) && day.rounds.length === 0;
    if (!isAhead) {
      const draw = { afterOrder: revision, courtLimit: group.courtLimit };
      day = redrawnIfUnplayed(scorebook, day, await matchesOn(scorebook, date), draw);
    }
    return storeDay(day, session);
  });
  return listView(after, day);
}

export async function saveAttendance(access, date, { attendees = [], emails = [] }) {
  const userIds = await User.distinct('_id', { email: { $in: emails.map(tidyEmail) } });
  return changeList(access, date, () => [...attendees, ...userIds]);
}

/** Applies one admin's ticks, and leaves everyone else on the list as they are. */
export const changeAttendance = (access, date, { add = [], remove = [] }) =>
  changeList(access, date, (stored, { resolve }) => {
    const removed = new Set(remove.map(resolve));
    return [...stored, ...add].filter((id) => !removed.has(resolve(id)));
  });
