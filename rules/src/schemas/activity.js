import { ANALYTICS_EVENTS } from '../analytics.js';
import { EXERCISES } from '../exercises.js';
import { choiceField, recordOf, textField } from './fields.js';

export const exerciseLogInput = recordOf({
  sessionId: textField('Choose a session from the catalogue.', (id) =>
    EXERCISES.some((session) => session.id === id),
  ),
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
