import { mixed } from 'yup';
import { clientIdField, idField, isId, recordOf, textField, tidied } from './schemas/fields.js';

export const COACH_LIMITS = { characters: 1000, messagesPerDay: 50 };

export const PRACTICE_NOTE = 'This is practice guidance, not a professional assessment.';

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
