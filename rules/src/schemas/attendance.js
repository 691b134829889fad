import { LIMITS } from '../limits.js';
import {
  choiceField,
  dayField,
  idField,
  listField,
  recordOf,
  textField,
  wholeNumberField,
} from './fields.js';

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

const playerIds = attendeeList(idField('Choose attendees from this group’s players.'));

export const attendanceInput = recordOf({
  attendees: playerIds,
  // Calendars also list rooms and strangers, so any text is taken and what fits nobody is dropped.
  emails: attendeeList(textField('Each attendee’s email address must be text.')),
});

export const attendanceChangeInput = recordOf({ add: playerIds, remove: playerIds });

const round = wholeNumberField(
  1,
  LIMITS.roundsPerDay,
  `A day has rounds 1 to ${LIMITS.roundsPerDay}.`,
);

export const roundInput = recordOf({
  round,
  from: round.optional(),
  courts: wholeNumberField(1, LIMITS.courts, `Choose 1 to ${LIMITS.courts} courts.`).notRequired(),
});

export const attendanceDayInput = recordOf({ date: dayField('The date') });

export const matchupsInput = recordOf({ date: dayField('The date').optional() });
