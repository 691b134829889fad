import { FORMER_PLAYER, nearNameFinder, plainWords } from '@doubles/rules';
import { memoize } from '../../../utils/memoize.js';
import { labelsOf } from '../mentions.js';
import { isEveryday, respelt } from './vocabulary.js';

// Each looks through the whole roster, and no real question misspells more names than this.
const MOST_NEAR_SEARCHES = 6;

const BEFORE_A_NAME =
  /(^| )(with|against|v|vs|versus|than|beat|beats|beaten|about|alongside|partnered|compare|(compared?|me|lose|loses|lost|next|up|good) (to|as)|(me|i) (and|or))$/;
const BEFORE_A_SUBJECT = /(^| )(?<!who )(is|does|did|has|can|was)$|^and$/;
const AFTER_A_NAME =
  /^(v|vs|versus|is|has|beat|beats|says|said|thinks|plays|keeps|(and|or) (i|me))( |$)/;
const NEVER_BEFORE_A_NAME = /(^| )(a|an|the|my|in)$/;
// "Will I win?", and "how do I play against good players?"
const NEVER_AFTER_A_NAME = /^(i|we|you|my|it|he|she|they|players|pairs|teams|opponents)( |$)/;
// "Do you think I'll beat Ben?"
const BEFORE_A_VERB = /(^| )(i|we|you|it|he|she|they|who)$/;

const namesOf = memoize((roster) => {
  const players = roster.players.filter(({ displayName }) => displayName !== FORMER_PLAYER);
  const idsByWord = new Map();
  for (const { id } of players) {
    for (const word of new Set(plainWords(labelsOf(roster).get(id)))) {
      (idsByWord.get(word) ?? idsByWord.set(word, []).get(word)).push(id);
    }
  }
  const findNear = nearNameFinder(players);
  return { idsByWord, idsNear: (word) => findNear(word).map(({ id }) => id) };
});

/** The two words on each side of a word. */
function surroundings(words, at) {
  const text = (some) => some.map(({ word }) => word).join(' ');
  return [text(words.slice(Math.max(0, at - 2), at)), text(words.slice(at + 1, at + 3))];
}

function standsAsName(words, at) {
  const [before, after] = surroundings(words, at);
  if (NEVER_BEFORE_A_NAME.test(before)) return false;
  if (words.length === 1 || words[at].isPossessive || words[at].isCapitalised) return true;
  const isOutOfPlace = NEVER_AFTER_A_NAME.test(after) || BEFORE_A_VERB.test(before);
  if (isOutOfPlace && isEveryday(words[at].word)) return false;
  if (BEFORE_A_NAME.test(before) || BEFORE_A_SUBJECT.test(before)) return true;
  // Not the last word before the comma of "Ben played superbly, is he better than me?"
  return AFTER_A_NAME.test(after) && (at === 0 || !words[at + 1].opensClause);
}

// These are words of the question wherever they stand, unless they have a capital.
const NEVER_A_NAME = new Set('a i me my we us he her him his the who how what it do'.split(' '));

/** Who the name that starts at a word may be, as `{ ids, isGuess? }`, or nothing if it is no name. */
function nameAt(words, at, { idsByWord }, idsNear) {
  const { word, playerId, isCapitalised } = words[at];
  if (playerId) return { ids: [playerId] };
  if (/^(.|\d+)$/.test(word) && !/\p{Lo}/u.test(word)) return null;
  const ids = idsByWord.get(word);
  if (isEveryday(word)) {
    if (!ids) return null;
    const isFullName = idsByWord.get(words[at + 1]?.word)?.some((id) => ids.includes(id));
    const mayBeName = isCapitalised || !NEVER_A_NAME.has(word);
    return isFullName || (mayBeName && standsAsName(words, at)) ? { ids } : null;
  }
  if (ids) return { ids };
  const owners = word.endsWith('s') && idsByWord.get(word.slice(0, -1));
  if (owners && !isEveryday(word.slice(0, -1))) return { ids: owners, isPossessive: true };
  const isBeforeSurname = idsByWord.has(words[at + 1]?.word) && idsNear(word).length > 0;
  if (respelt(word) !== word || !(isBeforeSurname || standsAsName(words, at))) return null;
  return { ids: idsNear(word), isGuess: true };
}

/** The same name with one more word, such as a surname or an initial, or nothing. */
function longerName(name, { word, isCapitalised }, names, idsNear) {
  const narrowedTo = (ids = []) => name.ids.filter((id) => ids.includes(id));
  const exact = narrowedTo(names.idsByWord.get(word));
  if (exact.length > 0) return { ...name, ids: exact };
  if (/^[b-hj-uw-z]$/.test(word)) {
    const surnames = [...names.idsByWord].filter(([other]) => other[0] === word);
    const byInitial = narrowedTo(surnames.flatMap(([, ids]) => ids));
    return byInitial.length > 0 ? { ...name, ids: byInitial } : null;
  }
  if (isEveryday(word) || names.idsByWord.has(word) || respelt(word) !== word) return null;
  const near = narrowedTo(idsNear(word));
  if (near.length > 0) return { ids: near, isGuess: true };
  return isCapitalised ? { ...name, isGuess: true } : null;
}

/**
 * The same words, with each name made one `{ ids, isGuess, isPossessive }`. `ids` are the players
 * whom it may mean, and is empty for a stranger.
 */
export function withPlayers(words, roster) {
  const names = namesOf(roster);
  const searched = new Map();
  function idsNear(word) {
    if (!searched.has(word) && searched.size < MOST_NEAR_SEARCHES) {
      searched.set(word, names.idsNear(word));
    }
    return searched.get(word) ?? [];
  }

  const parts = [];
  words.forEach((current, at) => {
    const last = parts.at(-1);
    const mayGoOn = last?.ids && !last.isPossessive && !current.playerId;
    const longer = mayGoOn && longerName(last, current, names, idsNear);
    if (longer) parts.pop();
    const name = longer || nameAt(words, at, names, idsNear);
    const isPossessive = current.isPossessive || name?.isPossessive;
    parts.push(name ? { ...name, word: current.word, isPossessive } : current);
  });
  return parts;
}
