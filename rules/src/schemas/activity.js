import { ANALYTICS_EVENTS } from '../analytics.js';
import { EXERCISES } from '../exercises.js';
import { choiceField, clientIdField, recordOf, textField } from './fields.js';

export const exerciseLogInput = recordOf({
  sessionId: textField('Choose an exercise from the catalogue.', (id) =>
    EXERCISES.some((exercise) => exercise.id === id),
  ),
  // For an exercise that was finished with no signal, and is sent later.
  completedAt: textField(
    'completedAt must be a time such as 2027-03-10T18:30:00.000Z.',
    (text) => new Date(text).toJSON() === text && Date.parse(text) >= 0,
  ).optional(),
  clientId: clientIdField.optional(),
});

// Narrow on purpose, so that an event can't carry an address, a link or an id.
const DETAILS = new Map([
  ['screen_viewed', /^[A-Za-z][A-Za-z _-]{0,39}$/],
  ['group_joined', /^(link|code)$/],
]);

export const analyticsEventInput = recordOf({
  name: choiceField(ANALYTICS_EVENTS, 'That is not an event that the app measures.'),
  detail: textField('That detail does not belong to this event.', (detail, { parent }) =>
    Boolean(DETAILS.get(parent.name)?.test(detail)),
  ).optional(),
});
