import { anyOf } from './patterns.js';
import { withPlayers } from './players.js';
import { respelt } from './vocabulary.js';
import { wordsOf } from './words.js';

const PRONOUNS = new Map(
  Object.entries({
    ME: 'i me my mine myself',
    WE: 'we us our ours ourselves',
    PLAYER: 'he him his she her hers they them their theirs',
  }).flatMap(([person, words]) => words.split(' ').map((word) => [word, person])),
);
const POSSESSIVES = new Set('my mine his her hers their theirs'.split(' '));

// These speak of the asker, but the question is not about them.
const COURTESY = new RegExp(
  anyOf(
    '(?<=(tell|show|give|remind) )ME|(can|could|may) ME (see|ask|know|have)|ME (want|would like) to (know|see)',
    'ME (wonder|was wondering)|let ME know|please|WE(?= (group|club|league))',
  ),
  'g',
);

function withPerson(part, { userId, picks }) {
  const { word, ids } = part;
  if (!ids) {
    return { word: respelt(word), person: PRONOUNS.get(word), isPossessive: POSSESSIVES.has(word) };
  }
  const others = ids.filter((id) => id !== userId);
  if (others.length === 0 && ids.length > 0) return { ...part, ids: undefined, person: 'ME' };
  const picked = picks.find((id) => others.includes(id));
  return { ...part, ids: picked ? [picked] : others, person: 'PLAYER' };
}

/**
 * A question as the `sentence` that patterns are matched with, and the `people` in it, in order.
 * Each has a `person` (ME, WE or PLAYER), and a name also has the `ids` that it may mean.
 */
export function sentenceOf(text, { roster, userId, pickedId, picks }) {
  const parts = withPlayers(wordsOf(text, pickedId), roster).map((part) =>
    withPerson(part, { userId, picks }),
  );
  const sentence = parts
    .map(({ word, person }) => person ?? word)
    .join(' ')
    .replace(/\b(back|fore) hand/g, '$1hand')
    .replace(COURTESY, '')
    .replace(/ +/g, ' ')
    .trim();
  return { sentence, people: parts.filter(({ person }) => person) };
}
