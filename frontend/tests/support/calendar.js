import { isIos, nativeError, permissionResponse } from './nativeModule';
import { phone } from './phone';

/** `phone.calendar` on a new phone. An event is its native fields, and `attendees`. */
export const newCalendar = () => ({
  isAllowed: false,
  willAllow: true,
  calendars: [{ id: '1', isVisible: true }],
  events: [],
});

const fieldsOf = new WeakMap();

/** A native class. Its fields are getters on its prototype, so copying an object gives nothing. */
function sharedObjectClass(names) {
  class SharedObject {
    constructor(fields) {
      fieldsOf.set(this, fields);
    }
  }
  for (const name of names) {
    Object.defineProperty(SharedObject.prototype, name, {
      get() {
        return fieldsOf.get(this)[name] ?? null;
      },
    });
  }
  return SharedObject;
}

function requirePermission() {
  if (phone.calendar.isAllowed) return;
  throw isIos
    ? nativeError('ERR_MISSION_PERMISSIONS', 'CALENDAR permission is required')
    : nativeError('ERR_CALENDAR_PERMISSION', 'Read permission not found');
}

const ExpoCalendar = sharedObjectClass(isIos ? ['id'] : ['id', 'isVisible']);
const ExpoCalendarAttendee = sharedObjectClass(['name', 'status', isIos ? 'url' : 'email']);
const ExpoCalendarEvent = sharedObjectClass([
  ...['id', 'calendarId', 'title', 'startDate', 'allDay', 'recurrenceRule', 'status'],
  ...(isIos ? ['isDetached', 'organizer'] : ['originalId']),
]);
ExpoCalendarEvent.prototype.getAttendees = async function getAttendees() {
  requirePermission();
  return fieldsOf.get(this).attendees.map((attendee) => new ExpoCalendarAttendee(attendee));
};

const permission = () => permissionResponse(phone.calendar.isAllowed ? 'granted' : 'denied');

/** The native half of expo-calendar, after its `CalendarNextModule` in Swift and in Kotlin. */
export const calendarModule = {
  ExpoCalendar,
  ExpoCalendarAttendee,
  ExpoCalendarEvent,
  ExpoCalendarReminder: sharedObjectClass(['id']),

  getCalendarPermissions: async () => permission(),
  async requestCalendarPermissions() {
    phone.calendar.isAllowed ||= phone.calendar.willAllow;
    return permission();
  },

  async getCalendars(entityType) {
    requirePermission();
    if (isIos && entityType !== 'event') {
      throw nativeError('ERR_MISSION_PERMISSIONS', 'REMINDERS permission is required');
    }
    return phone.calendar.calendars.map((calendar) => new ExpoCalendar(calendar));
  },

  async listEvents(calendarIds, from, to) {
    requirePermission();
    const listed = phone.calendar.calendars
      .filter(({ id, isVisible }) => calendarIds.includes(id) && (isIos || isVisible))
      .map(({ id }) => id);
    return phone.calendar.events
      .filter(({ calendarId }) => listed.includes(calendarId))
      .filter(({ startDate }) => from <= startDate && startDate <= to)
      .sort((first, second) => first.startDate.localeCompare(second.startDate))
      .map((event) => new ExpoCalendarEvent(event));
  },
};
