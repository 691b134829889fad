import { mixed } from 'yup';
import { ANALYTICS_EVENTS } from '../analytics.js';
import { STROKES } from '../clips.js';
import { COACH_LIMITS } from '../coach.js';
import { EXERCISES } from '../exercises.js';
import {
  choiceField,
  clientIdField,
  idField,
  isId,
  recordOf,
  textField,
  tidied,
} from './fields.js';

export const exerciseLogInput = recordOf({
  sessionId: textField('Choose an exercise from the catalogue.', (id) =>
    EXERCISES.some((exercise) => exercise.id === id),
  ),
  // For an exercise that was finished with no signal, and is sent later.
  completedAt: textField(
    'The finishing time must be one such as 2027-03-10T18:30:00.000Z.',
    (text) => new Date(text).toJSON() === text && Date.parse(text) >= 0,
  ).optional(),
  clientId: clientIdField.optional(),
});

export const clipInput = recordOf({
  stroke: choiceField(STROKES, 'Choose forehand, backhand or serve.'),
});

// Only `playerId` is read. The stats beside it may be stale, so the server uses its own.
const isContext = (context) =>
  typeof context === 'object' &&
  !Array.isArray(context) &&
  (context.playerId === undefined || isId(context.playerId));

const CHOOSE_A_PLAYER = 'Choose one of this group’s players to compare with.';

export const coachMessageInput = recordOf({
  groupId: idField('Choose one of your groups.'),
  text: tidied(
    textField(
      'Type a question of up to 1,000 characters.',
      (text) => [...text].length <= COACH_LIMITS.characters,
    ),
    (text) => text.trim(),
  ),
  clientId: clientIdField.optional(),
  context: mixed()
    .nonNullable(CHOOSE_A_PLAYER)
    .test({ name: 'rule', message: CHOOSE_A_PLAYER, skipAbsent: true, test: isContext }),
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
