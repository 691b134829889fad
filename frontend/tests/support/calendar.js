import { Platform } from 'react-native';
import { phone } from './phone';

function allowedEvents() {
  if (!phone.calendar.isAllowed) throw new Error('CALENDAR permission is required');
  return phone.calendar.events;
}

const withoutAttendees = ({ attendees, ...event }) => event;

/** Stands in for `expo-calendar/legacy`, over `phone.calendar`: `{ isAllowed, willAllow, events }`. */
export const calendarModule = {
  AttendeeStatus: { DECLINED: 'declined' },
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },

  getCalendarPermissionsAsync: async () => ({ granted: Boolean(phone.calendar.isAllowed) }),
  async requestCalendarPermissionsAsync() {
    phone.calendar.isAllowed ||= phone.calendar.willAllow;
    return { granted: phone.calendar.isAllowed };
  },

  async getCalendarsAsync(entityType) {
    allowedEvents();
    if (Platform.OS === 'ios' && entityType !== 'event') {
      throw new Error('REMINDERS permission is required');
    }
    return [{ id: '1' }];
  },

  getEventsAsync: async (_calendarIds, from, to) =>
    allowedEvents()
      .filter(({ startDate }) => from <= new Date(startDate) && new Date(startDate) <= to)
      .map(withoutAttendees),

  async getEventAsync(id) {
    const event = allowedEvents().find((each) => each.id === id);
    if (!event) throw new Error(`Event with id ${id} could not be found`);
    return withoutAttendees(event);
  },

  // Without `instanceStartDate` iOS answers for a series' first occurrence. Android always does.
  async getAttendeesForEventAsync(id, { instanceStartDate } = {}) {
    const start = Platform.OS === 'ios' && instanceStartDate;
    const isWanted = (event) => event.id === id && (!start || event.startDate === start);
    return allowedEvents().find(isWanted)?.attendees ?? [];
  },
};
