import { LIMITS } from '../limits.js';
import {
  choiceField,
  clientIdField,
  dayField,
  flagField,
  idField,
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

export const guestInput = recordOf({ displayName: guestName, clientId: clientIdField.optional() });

export const guestChangeInput = recordOf({
  displayName: guestName.optional(),
  active: flagField('A guest is either active or retired.').optional(),
});

export const guestLinkInput = recordOf({ userId: idField('Choose the member to link to.') });
