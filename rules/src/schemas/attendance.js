import { LIMITS } from '../limits.js';
import { choiceField, dayField, idField, listField, recordOf, textField } from './fields.js';

const SERIES = 'Choose the repeating calendar event that your group uses.';

export const attendanceSourceInput = recordOf({
  type: choiceField(['calendar', 'list'], 'Attendance comes from a calendar or from a list.'),
  calendarEventSeriesId: textField(SERIES, (text) => text.length <= 500).when('type', {
    is: 'calendar',
    otherwise: (field) => field.notRequired(),
  }),
});

const attendeeList = (item) =>
  listField(
    item,
    { min: 0, max: LIMITS.attendees },
    `Attendance is a list of at most ${LIMITS.attendees} people.`,
    (list) => list.optional(),
  );

export const attendanceInput = recordOf({
  attendees: attendeeList(idField('Choose attendees from this group’s players.')),
  // Calendars also list rooms and strangers, so any text is taken and what fits nobody is dropped.
  emails: attendeeList(textField('Each attendee’s email address must be text.')),
});

export const attendanceDayInput = recordOf({ date: dayField('The date') });

export const matchupsInput = recordOf({ date: dayField('The date').optional() });
