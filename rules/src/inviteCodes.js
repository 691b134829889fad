import { LIMITS } from './limits.js';

const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LENGTH = 8;
export const CODE_NOT_RECOGNISED_TEXT = 'Code not recognised';
export const INCOMPLETE_LINK = {
  title: 'This link is incomplete',
  text: `It should end with a code of ${INVITE_LENGTH} characters. Open the whole link, or ask for it again.`,
};

const CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_LENGTH}}$`);
const HALF = `[${INVITE_ALPHABET}]{4}`;
// Spaces, dashes, the marks around a quoted code, and the invisible ones that chat apps add.
const FILLER = /[\s\-‐-―−_.,!"'“”‘’*`\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const IN_LINK = /\/join\/((?:[a-z0-9-]|%20)+)/gi;
const AFTER_LABEL = new RegExp(`\\bcode\\b(?: is)?\\W{0,4}(${HALF}[ -]?${HALF})\\b`, 'gi');
const STANDING_ALONE = new RegExp(`\\b(${HALF}[ -]?${HALF})\\b`, 'gi');

const bare = (text) => text.replace(/%20/g, '').replace(FILLER, '').toUpperCase();

/** `randomBelow(n)` must return a uniformly random whole number below n. */
export const drawInviteCode = (randomBelow) =>
  Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomBelow(INVITE_ALPHABET.length)],
  ).join('');

export const spacedCode = (code) => `${code.slice(0, 4)} ${code.slice(4)}`;

export const playerCountText = (count) => `${count} ${count === 1 ? 'player' : 'players'}`;

export const invitationMessage = ({ name, inviteUrl, inviteCode }) =>
  `Join ${name} on Doubles Tennis Tracker: ${inviteUrl}\nOr enter the code ${spacedCode(inviteCode)}`;

function findInMessage(text) {
  const found = (pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
  // Ordinary words can look like a code ("next week"), so a bare one needs a digit or capitals.
  const unlikeWords = (candidate) => /\d/.test(candidate) || !/[a-z]/.test(candidate);
  const labelled = found(AFTER_LABEL);
  return [
    // The last link, because a group's name comes first in a message and may hold anything.
    ...found(IN_LINK).reverse(),
    ...labelled.filter(unlikeWords),
    ...found(STANDING_ALONE).filter(unlikeWords),
    ...labelled,
  ]
    .map(bare)
    .find((candidate) => CODE.test(candidate));
}

function hintFor(typed) {
  if (typed.length > INVITE_LENGTH) {
    return `No invitation code found there. Paste the whole link, or type the ${INVITE_LENGTH} characters.`;
  }
  const stray = [...typed].find((character) => !INVITE_ALPHABET.includes(character));
  if (!stray) return null;
  return '0O1IL'.includes(stray)
    ? `Codes never contain 0, O, 1, I or L. Check the “${stray}”.`
    : `Codes have only letters and digits. Check the “${stray}”.`;
}

/**
 * Reads a typed code, a link or a whole message. Gives `{ code }`, or else `{ hint }`, which is
 * null while the text could still grow into a code.
 */
export function readInviteCode(text) {
  if (text.length > LIMITS.pastedInvitation) {
    return { hint: 'That is too long to be an invitation. Paste just the link or the code.' };
  }
  const plain = text.normalize('NFKC');
  const typed = bare(plain);
  const code = CODE.test(typed) ? typed : findInMessage(plain);
  return code ? { code } : { hint: hintFor(typed) };
}

const LOCAL_HOST =
  /^https?:\/\/(localhost|[^./:[]+|[^/:]+\.(local|lan|home\.arpa)|\[(::1|f[cde][^\]]*)\]|(10|127)(\.\d+){3}|(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})([:/]|$)/i;

/** Whether only devices on the server's own network can open this link. */
export const isLocalLink = (url) => LOCAL_HOST.test(url);
