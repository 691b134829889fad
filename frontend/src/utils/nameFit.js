import { plainText } from '@doubles/rules';

// Text can't be measured before it is drawn, so widths are estimated, in ems, a little generously.
const LETTER_WIDTHS = [
  [/^[\u2068\u2069]/, 0],
  [/^[ijlfrtI.,'’ ()-]/, 0.34],
  [/^[mwMW…]/, 0.92],
  [/^[\u2e80-\uffff]/, 1.1],
  [/^\p{Lu}/u, 0.72],
  [/^/, 0.6],
];

const lettersOf = (text) => text.match(/\P{M}\p{M}*/gu) ?? [];

export const emsOf = (text) =>
  lettersOf(text).reduce(
    (sum, letter) => sum + LETTER_WIDTHS.find(([kind]) => kind.test(letter))[1],
    0,
  );

/** Sets aside what a label must keep: its direction marks, and a namesake's number. */
function partsOf(label) {
  const [, opening, name, closing] = /^(\u2068?)(.*?)((?: \(\d+\))?\u2069?)$/.exec(label);
  return { name, dress: (text) => opening + text + closing };
}

/** "Dave K.", "Dave", "D. Kent" and "Kent", for "Dave Kent". */
function shortFormsOf(name) {
  const words = name.split(' ');
  const [first, last] = [words[0], words.at(-1)];
  if (words.length === 1 || !/^\p{L}/u.test(last)) return [];
  const initial = (word) => `${lettersOf(word)[0]}.`;
  return [`${first} ${initial(last)}`, first, `${initial(first)} ${last}`, last];
}

const indexes = new WeakMap();

/** The roster's names, and for each short form the names that it could stand for. */
function indexOf(roster) {
  if (!indexes.has(roster)) {
    const names = [...new Set(roster.players.map(({ label }) => partsOf(label).name))];
    const bearers = new Map();
    for (const name of names) {
      for (const form of [name, ...shortFormsOf(name)].map(plainText)) {
        bearers.set(form, (bearers.get(form) ?? new Set()).add(plainText(name)));
      }
    }
    indexes.set(roster, { names, bearers });
  }
  return indexes.get(roster);
}

/** The start of some letters, with the `mark` after it if they don't all fit. */
function clipped(letters, ems, mark = '…') {
  if (emsOf(letters.join('')) <= ems) return letters.join('');
  const upTo = (count) => letters.slice(0, count).join('').trim() + mark;
  let count = letters.length - 1;
  while (count > 1 && emsOf(upTo(count)) > ems) count -= 1;
  return upTo(count);
}

/** Cuts off the end, unless the end is what tells this name from another. Then the middle goes. */
function cut(name, ems, names) {
  const letters = lettersOf(name);
  const isShared = (start) => names.some((other) => other !== name && other.startsWith(start));
  const plain = clipped(letters, ems);
  if (!isShared(plain.slice(0, -1))) return plain;

  const differsAt = letters.findIndex(
    (_, index) => !isShared(letters.slice(0, index + 1).join('')),
  );
  const from = Math.max(1, Math.min(differsAt === -1 ? Infinity : differsAt, letters.length - 3));
  const tail = clipped(letters.slice(from), ems / 2, '').trim();
  const head = clipped([...letters.slice(0, from), '…'], ems - emsOf(tail));
  return head + tail;
}

/** The text broken between words, or null if it needs more than `most` lines. */
function linesOf(text, ems, most) {
  const lines = [];
  for (const word of text.split(' ')) {
    const joined = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && emsOf(joined) <= ems) lines[lines.length - 1] = joined;
    else lines.push(word);
  }
  return lines.length <= most && lines.every((line) => emsOf(line) <= ems) ? lines : null;
}

/**
 * A player's label as up to `most` lines that are `ems` wide. No word is split across lines, and a
 * label that has to be shortened still differs from everyone else's in the group.
 */
export function fittedName(roster, playerId, ems, most = 1) {
  const { label } = roster.get(playerId);
  const whole = linesOf(label, ems, most);
  if (whole) return whole;

  const { name, dress } = partsOf(label);
  const { names, bearers } = indexOf(roster);
  return (
    shortFormsOf(name)
      .filter((form) => bearers.get(plainText(form))?.size === 1)
      .map((form) => linesOf(dress(form), ems, most))
      .find(Boolean) ?? [dress(cut(name, ems - emsOf(dress('')), names))]
  );
}

const LEAST_EMS_IN_TEAM = 5.5;

/**
 * "Ann & Bo" for a line of `ems`, where room that the shorter name leaves goes to the longer. It may
 * run over, since a name that is cut to a few letters is no use.
 */
export function fittedTeam(roster, ids, ems) {
  const half = (ems - emsOf(' & ')) / 2;
  const spare = ids.map((id) => Math.max(0, half - emsOf(roster.get(id).label)));
  return ids
    .map((id, seat) => fittedName(roster, id, Math.max(LEAST_EMS_IN_TEAM, half + spare[1 - seat])))
    .join(' & ');
}
