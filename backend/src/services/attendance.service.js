import { suggestMatchups, tidyEmail } from '@doubles/rules';
import { Attendance } from '../models/attendance.model.js';
import { Group } from '../models/group.model.js';
import { User } from '../models/user.model.js';
import { updateGroup } from './group/groups.service.js';
import { foldOf } from './scorebook/results.js';
import { changeGroup } from './scorebook/writes.js';

/** The active players that these ids stand for, once each, in first-join order. */
function activeAmong({ roster }, ids) {
  const named = new Set(ids.map(roster.resolve));
  return roster.players.filter(({ id, active }) => active && named.has(id)).map(({ id }) => id);
}

export const connectSource = (access, { type, calendarEventSeriesId }) =>
  updateGroup(access, {
    attendanceSource: {
      type,
      ...(type === 'calendar' && { calendarEventSeriesId }),
      connectedBy: access.userId,
    },
  });

export const disconnectSource = (access) =>
  changeGroup(access, async ({ session }) => {
    await Group.updateOne({ _id: access.groupId }, { attendanceSource: null }, { session });
    // Otherwise the old source's coming days would be suggested under the next one.
    await Attendance.deleteMany({ groupId: access.groupId }, { session });
  });

export async function readAttendance(scorebook, date) {
  const list = await Attendance.findOne({ groupId: scorebook.group._id, date }).lean();
  return {
    date,
    attendees: activeAmong(scorebook, list?.attendees ?? []),
    updatedAt: list?.updatedAt ?? null,
  };
}

export async function saveAttendance(access, date, { attendees = [], emails = [] }) {
  const userIds = await User.distinct('_id', { email: { $in: emails.map(tidyEmail) } });
  const updatedAt = new Date();
  const named = [...new Set([...attendees, ...userIds])];
  const after = await changeGroup(access, ({ scorebook, session }) =>
    Attendance.updateOne(
      { groupId: access.groupId, date },
      { attendees: named.filter((id) => scorebook.roster.find(id)?.active), updatedAt },
      { upsert: true, session },
    ),
  );
  return { date, attendees: activeAmong(after, named), updatedAt };
}

export async function readMatchups(scorebook, date) {
  if (!scorebook.group.attendanceSource) return { courts: [], sittingOut: [], updatedAt: null };
  const { attendees, updatedAt } = await readAttendance(scorebook, date);
  const { ratingOf } = foldOf(scorebook.results);
  return { ...suggestMatchups(attendees.map((id) => ({ id, rating: ratingOf(id) }))), updatedAt };
}
