import deburr from 'lodash/deburr.js';
import { LIMITS } from './limits.js';

export const FORMER_PLAYER = 'Former player';

// Direction overrides and blank fillers would let a name look empty or garble the text after it.
const UNSEEN =
  /[\u00ad\u115f\u1160\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164\uffa0]/g;

export const tidyName = (text) =>
  text
    .replace(UNSEEN, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export function isPersonName(text) {
  const { length } = [...tidyName(text)];
  return length >= LIMITS.personName.min && length <= LIMITS.personName.max;
}

/** Text as anyone can type it: lower case, with no accents or special letters, and one apostrophe. */
export const plainText = (text) =>
  deburr(
    tidyName(text)
      .replace(/[’‘`´ʼʻ′]/g, "'")
      .normalize('NFKD')
      .toLowerCase(),
  ).replaceAll('ς', 'σ');

/** The plain words of a name or a search, without punctuation. */
export const plainWords = (text) =>
  plainText(text)
    .replaceAll("'", '')
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

const isInitial = (word) => /^[a-z]\.?$/.test(word);

/**
 * Equal for names that differ only in case, accents, spacing or apostrophes. An initial stays apart,
 * because "Paul A" is not "Paula".
 */
export const nameKey = (name) =>
  plainText(name)
    .replace(/' ?/g, '')
    .split(' ')
    .map((word) => (isInitial(word) ? ` ${word} ` : word))
    .join('');

/** A test of whether a name holds every word that was typed. */
export function nameSearch(typed) {
  const words = plainWords(typed);
  // Someone may be known only by a symbol or an emoji.
  if (words.length === 0) return (name) => plainText(name).includes(plainText(typed));
  return (name) => {
    const letters = plainWords(name).join('');
    return words.every((word) => letters.includes(word));
  };
}

/**
 * A Map from player id to a label that no other player has. Namesakes are numbered in the order
 * given, which is the order in which they joined, so the first "Sam" is always "Sam (1)".
 */
export function playerLabels(players) {
  const keys = players.map((player) => nameKey(player.displayName));
  const counts = new Map();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);

  const lastNumbers = new Map();
  const labelFor = ({ displayName }, key) => {
    if (counts.get(key) === 1) return displayName;
    let number = (lastNumbers.get(key) ?? 0) + 1;
    while (counts.has(nameKey(`${displayName} (${number})`))) number += 1;
    lastNumbers.set(key, number);
    return `${displayName} (${number})`;
  };
  return new Map(players.map((player, index) => [player.id, labelFor(player, keys[index])]));
}
