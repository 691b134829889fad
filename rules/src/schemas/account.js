import { LIMITS } from '../limits.js';
import { tidyName } from '../names.js';
import { choiceField, flagField, nameField, recordOf, textField, tidied } from './fields.js';

export const SIGN_IN_CODE_LENGTH = 6;

// One mailbox only: no commas, brackets or quotes, which mean something in a mail header.
const MAILBOX =
  /^[\p{L}\p{N}!#$%&'*+/=?^_`{|}~-]+(\.[\p{L}\p{N}!#$%&'*+/=?^_`{|}~-]+)*@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;

export const tidyEmail = (text) =>
  tidyName(text)
    .toLowerCase()
    .replace(/^mailto:/, '');

export const tidySignInCode = (text) => tidyName(text.normalize('NFKC')).replace(/[ -]/g, '');

const email = tidied(
  textField(
    'Enter an email address, such as ann@example.com.',
    (text) => text.length <= 254 && MAILBOX.test(text),
  ),
  tidyEmail,
);

const code = tidied(
  textField(
    `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`,
    (text) => text.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(text),
  ),
  tidySignInCode,
);

const displayName = nameField('Your name', LIMITS.personName);
const hand = choiceField(['left', 'right'], 'Choose the hand that you play with.');

export const codeRequestInput = recordOf({ email });
export const signInInput = recordOf({ email, code });
export const profileInput = recordOf({ displayName, hand });

export const accountChangeInput = recordOf({
  displayName: displayName.optional(),
  hand: hand.optional(),
  analyticsConsent: flagField('Analytics must be on or off.').optional(),
  trackingStatus: choiceField(
    ['notAsked', 'granted', 'denied'],
    'Tracking must be “notAsked”, “granted” or “denied”.',
  ).optional(),
});
