import { FORMER_PLAYER, playerLabels } from '@doubles/rules';
import { memoize } from '../../utils/memoize.js';
import { wordsOf } from './words.js';

// Names that are also words of a question count only where a name would stand.
const EVERYDAY = new Set(
  'will may can do an am is in so me my the win won best form coach mark pat art max guest'.split(
    ' ',
  ),
);
const BEFORE_A_NAME = new Set('with to against v vs versus than and or beat about'.split(' '));

const labelsOf = memoize((roster) => playerLabels(roster.players));

/** Each way of naming a player, as words: their first name, full name and numbered label. */
const namesOf = memoize((roster) =>
  roster.players
    .filter(({ displayName }) => displayName !== FORMER_PLAYER)
    .flatMap(({ id, displayName }) =>
      [displayName.split(' ')[0], displayName, labelsOf(roster).get(id)].map((name) => ({
        id,
        words: wordsOf(name),
      })),
    )
    .filter(({ words }) => words.length > 0),
);

function standsAt(words, start, name) {
  if (!name.every((word, offset) => words[start + offset] === word)) return false;
  if (name.length > 1 || !EVERYDAY.has(name[0])) return true;
  return (
    words.length === 1 || BEFORE_A_NAME.has(words[start - 1]) || BEFORE_A_NAME.has(words[start + 1])
  );
}

/** The ids of the players that a question may mean, other than the one who asks. */
export function playersNamed(words, roster, userId) {
  const found = new Set();
  for (let start = 0; start < words.length;) {
    const fitting = namesOf(roster).filter((name) => standsAt(words, start, name.words));
    // "Sam Jones" is one player even where "Sam" is two.
    const longest = Math.max(1, ...fitting.map((name) => name.words.length));
    for (const name of fitting) if (name.words.length === longest) found.add(name.id);
    start += longest;
  }
  found.delete(userId);
  return [...found];
}

export const mention = (playerId) => `<@${playerId}>`;

/** Turns mentions into today's names. */
export const withNames = (text, roster) =>
  text.replace(
    /<@(\w+)>/g,
    (_mention, id) => labelsOf(roster).get(roster.resolve(id)) ?? FORMER_PLAYER,
  );
