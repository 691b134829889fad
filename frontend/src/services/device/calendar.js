import { addDays, localDay, utcDay } from '@doubles/rules';
import { isRunningInExpoGo } from 'expo';
// Not `expo-calendar/legacy`, whose Android half throws on an invitee with no name.
import {
  AttendeeStatus,
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { followSeries } from './calendarSeries';

// Long enough to tell a series that has ended from one on a winter break.
const LOOK_AHEAD_DAYS = 120;

/** Expo Go has only a stub of the library. */
export const HAS_CALENDAR = !isRunningInExpoGo();

export const mayReadCalendar = async () => (await getCalendarPermissions()).granted;
export const askToReadCalendar = async () => (await requestCalendarPermissions()).granted;

// Android starts an all-day event at midnight UTC, wherever the phone is.
const dayOf = ({ startDate, allDay }) =>
  allDay && Platform.OS === 'android'
    ? utcDay(Date.parse(startDate))
    : localDay(new Date(startDate));

// A native event's fields are getters, which a spread would not copy.
const plainEvent = (native) => ({
  native,
  seriesId: native.originalId ?? native.id,
  calendarId: native.calendarId,
  title: native.title || 'Untitled',
  day: dayOf(native),
  repeats: Boolean(native.recurrenceRule) && !native.isDetached,
  isDetached: Boolean(native.isDetached || native.originalId),
});

/** The events on `dayCount` days from `firstDay`, earliest first. */
async function eventsFrom(calendars, firstDay, dayCount) {
  if (calendars.length === 0) return [];
  const end = addDays(firstDay, dayCount);
  // With a margin, since these are midnights in UTC.
  const events = await listEvents(
    calendars,
    new Date(addDays(firstDay, -1)),
    new Date(addDays(end, 1)),
  );
  return events
    .filter(({ status }) => status !== EventStatus.CANCELED)
    .map(plainEvent)
    .filter(({ day }) => firstDay <= day && day < end);
}

/** The repeating events that fall on these days, as `{ id, calendarId, title, nextDay }`. */
export async function listSeries(firstDay, dayCount) {
  const events = await eventsFrom(await getCalendars(EntityTypes.EVENT), firstDay, dayCount);
  const byId = new Map();
  for (const { seriesId: id, calendarId, title, day, repeats, native } of events) {
    const isOfSeries = repeats || native.originalId;
    if (isOfSeries && !byId.has(id)) byId.set(id, { id, calendarId, title, nextDay: day });
  }
  return [...byId.values()];
}

// Android gives an address, and iOS a mailto: link.
const emailOf = ({ email, url }) => email || url?.match(/^mailto:(.+)/i)?.[1];

async function emailsAt(native) {
  const invited = await native.getAttendees();
  // iOS may keep the organiser apart from the attendees.
  const { organizer } = native;
  const isApart = organizer && !invited.some((each) => emailOf(each) === emailOf(organizer));
  return (isApart ? [organizer, ...invited] : invited)
    .filter(({ status }) => status !== AttendeeStatus.DECLINED)
    .map(emailOf)
    .filter(Boolean);
}

/**
 * Gives `records`, which is `[{ date, emails }]` for the days on which a series meets, and the
 * `series` to read next time. Or gives a `problem`: "hidden", or "missing" once it has no more dates.
 */
export async function readSeries(known, firstDay, dayCount) {
  const calendars = await getCalendars(EntityTypes.EVENT);
  // Android lists no events from a calendar that is unticked in the calendar app.
  if (calendars.find(({ id }) => id === known.calendarId)?.isVisible === false) {
    return { problem: 'hidden' };
  }
  const coming = await eventsFrom(calendars, firstDay, LOOK_AHEAD_DAYS);
  const { series, events } = followSeries(known, coming);
  if (events.length === 0) return { problem: 'missing' };

  const byDay = new Map();
  for (const { day, native } of events.filter(({ day }) => day < addDays(firstDay, dayCount))) {
    byDay.set(day, [...(byDay.get(day) ?? []), ...(await emailsAt(native))]);
  }
  return { series, records: [...byDay].map(([date, emails]) => ({ date, emails })) };
}
