import { localDay } from '@doubles/rules';
import { Mutex } from 'async-mutex';
import { connectAttendance, putAttendance } from '../services/api/attendance';
import { listGroups } from '../services/api/groups';
import { HAS_CALENDAR, mayReadCalendar, readSeries } from '../services/device/calendar';
import { currentUserId, useMe } from './account';
import { cacheGroup, refreshAfterWrite } from '../cache/groups';
import { persistedStore } from './persisted';

export const CALENDAR_DAYS = 14;

/**
 * The calendar series that were connected on this phone, by user and then by group. An event's id
 * means nothing on another phone, or worse, names another event. A link is:
 *
 *   series     as `followSeries` takes it
 *   sentDays   the days that have a list on the server, to be emptied if they are called off
 *   problem    "denied", "hidden" or "missing" when the series could not be read, or null
 */
const useLinks = persistedStore('calendarLinks', { byUser: {} });
const uploading = new Mutex();

const linksOf = (userId) => useLinks.getState().byUser[userId] ?? {};

const setLinks = (userId, links) =>
  useLinks.setState(({ byUser }) => ({ byUser: { ...byUser, [userId]: links } }));

const setLink = (userId, groupId, link) =>
  setLinks(userId, { ...linksOf(userId), [groupId]: link });

export const dropCalendarLinks = (userId) => setLinks(userId, undefined);

const isCurrent = (link, group, userId) =>
  Boolean(link) &&
  group?.role === 'admin' &&
  group.attendanceSource?.connectedBy === userId &&
  group.attendanceSource.calendarEventSeriesId === link.series.id;

/** This phone's link to the group's calendar, or null if it is not the one that reads it. */
export function useCalendarLink(group) {
  const userId = useMe()?.id;
  const link = useLinks((state) => state.byUser[userId]?.[group.id]);
  return HAS_CALENDAR && isCurrent(link, group, userId) ? link : null;
}

async function upload(userId, groupId, link) {
  // An account that was deleted meanwhile must leave nothing behind.
  const note = (changes) =>
    currentUserId() === userId &&
    setLink(userId, groupId, { ...linksOf(userId)[groupId], ...changes });
  if (!(await mayReadCalendar())) return note({ problem: 'denied' });
  const today = localDay(new Date());
  const { problem, series, records } = await readSeries(link.series, today, CALENDAR_DAYS);
  if (problem) return note({ problem });

  const days = records.map(({ date }) => date);
  const calledOff = link.sentDays.filter((day) => day >= today && !days.includes(day));
  note({ problem: null, series, sentDays: [...days, ...calledOff] });
  for (const record of [...records, ...calledOff.map((date) => ({ date, emails: [] }))]) {
    if (currentUserId() !== userId) return undefined;
    await putAttendance(groupId, record);
  }
  note({ sentDays: days });
  return refreshAfterWrite(groupId);
}

/** Sends the coming days of every series that this phone reads. */
export const uploadCalendars = () =>
  uploading.runExclusive(async () => {
    const userId = currentUserId();
    const links = Object.entries(linksOf(userId)).filter(([, link]) => link);
    if (!HAS_CALENDAR || links.length === 0) return;
    // Not the cached list: another admin may have changed the source while the app was away.
    const groups = await listGroups();
    for (const [groupId, link] of links) {
      if (currentUserId() !== userId) return;
      const group = groups.find(({ id }) => id === groupId);
      if (isCurrent(link, group, userId)) await upload(userId, groupId, link);
      else setLink(userId, groupId, undefined);
    }
  });

/** Makes a series the group's source, and this phone the one that reads it. */
export const connectCalendar = (groupId, { id, calendarId, title }) =>
  uploading.runExclusive(async () => {
    const link = { series: { id, calendarId, title }, sentDays: [], problem: null };
    const userId = currentUserId();
    // Kept first, so that a lost reply doesn't leave a source that no phone reads.
    setLink(userId, groupId, link);
    await cacheGroup(
      await connectAttendance(groupId, { type: 'calendar', calendarEventSeriesId: id }),
    );
    await upload(userId, groupId, link);
  });
