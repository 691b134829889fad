import { LIMITS } from '../limits.js';
import { isPersonName } from '../names.js';
import {
  choiceField,
  clientIdField,
  dayField,
  flagField,
  idField,
  listField,
  nameField,
  recordOf,
  textField,
} from './fields.js';

const name = nameField('The group’s name', LIMITS.groupName);
const guestName = nameField('A guest’s name', LIMITS.personName);

export const newGroupInput = recordOf({
  name,
  seasonName: nameField('The season’s name', LIMITS.eventName),
  today: dayField('Today'),
  clientId: clientIdField.optional(),
});

export const groupChangeInput = recordOf({ name });

export const joinInput = recordOf({
  code: textField(
    'Enter the invitation code, or paste just the link.',
    (text) => text.length <= LIMITS.pastedInvitation,
  ),
});

export const roleInput = recordOf({
  role: choiceField(['member', 'admin'], 'A role is either “member” or “admin”.'),
});

export const guestInput = recordOf({
  displayName: guestName,
  clientId: clientIdField.optional(),
  askIfNamesake: flagField('Say true or false to being asked about a namesake.').optional(),
});

export const GUEST_NAME_TEXT = `A name needs ${LIMITS.personName.min} to ${LIMITS.personName.max} characters.`;

const LIST_LENGTH = { min: 1, max: LIMITS.playersPerGroup };

export const guestListInput = recordOf({
  guests: listField(
    recordOf({
      displayName: textField(GUEST_NAME_TEXT, isPersonName),
      allowNamesake: flagField('Say true or false to adding a namesake.').optional(),
    }),
    LIST_LENGTH,
    `A list can have 1 to ${LIMITS.playersPerGroup} names.`,
  ),
  clientId: clientIdField,
});

export const guestChangeInput = recordOf({
  displayName: guestName.optional(),
  active: flagField('A guest is either active or retired.').optional(),
});

export const guestLinkInput = recordOf({
  userId: idField('Choose the member, or the other guest, to link to.'),
});

const guestId = idField('Choose one of the group’s guests.');

export const claimInput = recordOf({ guestId });

export const approvalInput = recordOf({
  claims: listField(
    recordOf({ guestId, playerId: idField('Choose the member who made the claim.') }),
    LIST_LENGTH,
    'Choose the claims to approve.',
    (list) =>
      list.test(
        'one-each',
        'Two members claim the same guest. Approve one of them.',
        (claims) =>
          !Array.isArray(claims) ||
          new Set(claims.map((claim) => claim?.guestId)).size === claims.length,
      ),
  ),
});
