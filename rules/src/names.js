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

/** Text for comparing and searching, without case or accents. */
export const plainText = (text) =>
  tidyName(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/**
 * A Map from player id to a label that no other player has. Namesakes are numbered in the order
 * given, which is the order in which they joined, so the first "Sam" is always "Sam (1)".
 */
export function playerLabels(players) {
  const keys = players.map((player) => plainText(player.displayName));
  const counts = new Map();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);

  const lastNumbers = new Map();
  const labelFor = ({ displayName }, key) => {
    if (counts.get(key) === 1) return displayName;
    let number = (lastNumbers.get(key) ?? 0) + 1;
    while (counts.has(`${key} (${number})`)) number += 1;
    lastNumbers.set(key, number);
    return `${displayName} (${number})`;
  };
  return new Map(players.map((player, index) => [player.id, labelFor(player, keys[index])]));
}
