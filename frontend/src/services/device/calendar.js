import { addDays, localDay, utcDay } from '@doubles/rules';
import {
  AttendeeStatus,
  EntityTypes,
  EventStatus,
  getAttendeesForEventAsync,
  getCalendarPermissionsAsync,
  getCalendarsAsync,
  getEventAsync,
  getEventsAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export const HAS_CALENDAR = true;

export const mayReadCalendar = async () => (await getCalendarPermissionsAsync()).granted;
export const askToReadCalendar = async () => (await requestCalendarPermissionsAsync()).granted;

// Android starts an all-day event at midnight UTC, wherever the phone is.
const dayOf = ({ startDate, allDay }) =>
  allDay && Platform.OS === 'android'
    ? utcDay(Date.parse(startDate))
    : localDay(new Date(startDate));

const seriesIdOf = (event) => event.originalId ?? event.id;

// iOS may give an occurrence that was changed an id of its own, with no link to its series.
const belongsTo = (series) => (event) =>
  seriesIdOf(event) === series.id ||
  (event.isDetached && event.calendarId === series.calendarId && event.title === series.title);

/** The events on `dayCount` days from `firstDay`, earliest first, each with its `day`. */
async function eventsFrom(firstDay, dayCount) {
  const ids = (await getCalendarsAsync(EntityTypes.EVENT)).map(({ id }) => id);
  if (ids.length === 0) return [];
  const end = addDays(firstDay, dayCount);
  // With a margin, since Android leaves out an event that crosses either end.
  const events = await getEventsAsync(
    ids,
    new Date(addDays(firstDay, -1)),
    new Date(addDays(end, 2)),
  );
  return events
    .map((event) => ({ ...event, day: dayOf(event) }))
    .filter(({ day, status }) => firstDay <= day && day < end && status !== EventStatus.CANCELED)
    .sort((a, b) => Date.parse(a.startDate) - Date.parse(b.startDate));
}

/** The repeating events that fall on these days, as `{ id, calendarId, title, nextDay }`. */
export async function listSeries(firstDay, dayCount) {
  const events = await eventsFrom(firstDay, dayCount);
  const byId = new Map();
  for (const event of events.filter((each) => each.recurrenceRule || each.originalId)) {
    const id = seriesIdOf(event);
    const { calendarId, title, day } = event;
    if (!byId.has(id)) byId.set(id, { id, calendarId, title: title || 'Untitled', nextDay: day });
  }
  return [...byId.values()];
}

// Android gives an address, and iOS a mailto: link.
const emailOf = ({ email, url }) => email || url?.match(/^mailto:(.+)/i)?.[1];

async function emailsAt({ id, startDate, organizer }) {
  const invited = await getAttendeesForEventAsync(id, { instanceStartDate: startDate });
  // iOS may keep the organiser apart from the attendees.
  const isApart = organizer && !invited.some((each) => emailOf(each) === emailOf(organizer));
  return (isApart ? [organizer, ...invited] : invited)
    .filter(({ status }) => status !== AttendeeStatus.DECLINED)
    .map(emailOf)
    .filter(Boolean);
}

/** `[{ date, emails }]` for the days on which a series meets, or null if this phone has lost it. */
export async function readSeries(series, firstDay, dayCount) {
  const events = (await eventsFrom(firstDay, dayCount)).filter(belongsTo(series));
  if (events.length === 0)
    return getEventAsync(series.id).then(
      () => [],
      () => null,
    );

  const byDay = new Map();
  for (const event of events) {
    byDay.set(event.day, [...(byDay.get(event.day) ?? []), ...(await emailsAt(event))]);
  }
  return [...byDay].map(([date, emails]) => ({ date, emails }));
}
