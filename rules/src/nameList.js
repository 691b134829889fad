import { LIMITS } from './limits.js';
import { isPersonName, nameKey, tidyName } from './names.js';
import { nearNameFinder } from './nearNames.js';

/** Room for a full group's names, with all that a chat puts around them. */
const MAX_CHARACTERS = 30_000;

// "[10/03, 18:22] Ann: " before a copied message.
const MESSAGE_STAMP = /^\[[\d\s/.,:apm-]{5,30}\][^:]{1,40}:/i;
const PICTURES = /\p{Extended_Pictographic}|\ufe0f/gu;
const TICK_BOX = /[[(][ x]?[\])]/gi;
const BULLET = /^(?:[\p{So}•·‣◦+–—-]|\* |\[[ x]?\])/u;
const NUMBER = /^[^\p{L}\d]{0,9}(?:\d{1,3}(?:[.):\s-]|\ufe0f?\u20e3|$)|\p{No}|🔟)/u;
// "Playing tonight:", but not the colon of "7:30".
const CAPTION = /^.*:(?!\d)/;
const SEPARATOR = /[,;\t|•，、،]|\s(?:and|&|\/|\d{1,3}[.)])\s/i;
// "Ann - paid", "Ann: maybe" or "Ann +1".
const REMARK = /(?: [–—-] |:|\+ ?\d).*/;
const FIRST_TO_LAST_LETTER = /([\p{L}\d](?:.*[\p{L}\p{M}\d])?)(.?)/u;
// What may follow the last letter, and the names that it belongs to: "Sam (tall)" and "Dave K.".
const ENDINGS = { ')': /\([^)]{1,30}$/, '.': / \p{L}$/u };

function nameIn(part) {
  const bare = tidyName(part.replace(PICTURES, ' ').replace(TICK_BOX, ' ')).replace(NUMBER, '');
  const kept = bare.replace(/^[^\p{L}\d]+/u, '').replace(REMARK, '');
  if (!/\p{L}/u.test(kept)) return '';
  const [, name, ending] = FIRST_TO_LAST_LETTER.exec(kept);
  return ENDINGS[ending]?.test(name) ? name + ending : name;
}

function readLine(text) {
  const line = text
    .replace(/^[\s\p{Cf}]+/u, '')
    .replace(MESSAGE_STAMP, '')
    .trim();
  const whole = line.replace(NUMBER, '');
  const afterCaption = whole.replace(CAPTION, '');
  const hasCaption =
    SEPARATOR.test(afterCaption) || (whole === line && !/\p{L}|\)/u.test(afterCaption));
  const names = (hasCaption ? afterCaption : whole).split(SEPARATOR).map(nameIn);
  return { line, names: names.filter(Boolean) };
}

/**
 * The names in a pasted message, each as `{ name, isAside }`. Where most lines are numbered or
 * bulleted, the lines above and below them are asides, such as a title or a goodbye.
 */
function readNameList(text) {
  const lines = text
    .split(/[\n\r\u2028\u2029]/)
    .map(readLine)
    .filter(({ names }) => names.length > 0);
  const marks = [NUMBER, BULLET]
    .map((mark) => lines.map(({ line }) => mark.test(line)))
    .find((marked) => marked.filter(Boolean).length >= Math.max(2, lines.length / 2));
  const [first, last] = marks ? [marks.indexOf(true), marks.lastIndexOf(true)] : [0, Infinity];
  return lines.flatMap(({ names }, index) =>
    names.map((name) => ({ name, isAside: index < first || index > last })),
  );
}

/** A function from a name to the players who have it, or had it as a guest. Active ones come first. */
export function namesakeFinder(players) {
  const byKey = new Map();
  for (const player of [...players].sort((a, b) => b.active - a.active)) {
    for (const { displayName } of [player, ...player.linkedGuests]) {
      const key = nameKey(displayName);
      byKey.set(key, (byKey.get(key) ?? new Set()).add(player));
    }
  }
  return (name) => [...(byKey.get(nameKey(name)) ?? [])];
}

/**
 * Gives a function from pasted text to its names, each as `{ id, name, status, player? }`:
 *
 *   "new"       to be added; `player` has a name that is near it
 *   "there"     the name of `player`
 *   "repeated"  earlier in the list too
 *   "aside"     outside the list
 *   "unfit"     too short or too long
 *
 * An `id` stays the same while other lines are edited. A list too long for any group gives null.
 */
export function nameListReader(players) {
  const namesakesOf = namesakeFinder(players);
  const nearTo = nearNameFinder(players.filter(({ active }) => active));
  // The whole text is read again at each keystroke, and this is the costly part.
  const closest = new Map();
  const closestTo = (name) =>
    (closest.has(name) ? closest : closest.set(name, nearTo(name)[0])).get(name);

  function judge({ name, isAside }, earlier) {
    if (!isPersonName(name)) return { status: 'unfit' };
    const player = namesakesOf(name)[earlier];
    if (player) return { status: 'there', player };
    if (earlier > 0) return { status: 'repeated' };
    return isAside ? { status: 'aside' } : { status: 'new', player: closestTo(name) };
  }

  return (text) => {
    const entries = text.length <= MAX_CHARACTERS && readNameList(text);
    if (!entries || entries.length > LIMITS.playersPerGroup) return null;
    const counts = new Map();
    return entries.map((entry) => {
      const key = nameKey(entry.name);
      const earlier = counts.get(key) ?? 0;
      counts.set(key, earlier + 1);
      return { id: `${earlier}/${key}`, name: entry.name, ...judge(entry, earlier) };
    });
  };
}
