import { distance } from 'fastest-levenshtein';
import { nameKey, plainWords } from './names.js';

// How far apart two names are. The sums only rank names, and have no other meaning.
const REWRITTEN = 1;
const WORD_LEFT_OUT = 2;
const SHORTENED = 2;
const TYPO = 3;

const sortedLetters = (word) => [...word].sort().join('');

function isTypo(a, b) {
  const shortest = Math.min(a.length, b.length);
  if (shortest < 3 || Math.abs(a.length - b.length) > 2) return false;
  // Ben and Ken are two people far more often than Carl and Karl are.
  if (shortest === 3 && a[0] !== b[0]) return false;
  const edits = distance(a, b);
  if (edits !== 2) return edits < 2;
  return shortest >= 7 || (a[0] === b[0] && sortedLetters(a) === sortedLetters(b));
}

function wordGap(a, b) {
  if (a === b) return 0;
  if (a.startsWith(b) || b.startsWith(a)) return SHORTENED;
  return isTypo(a, b) ? TYPO : Infinity;
}

/** Pairs each word of the shorter name with one of the longer. Initials alone are not enough. */
function gapByWords(fewer, more) {
  const unpaired = [...more];
  let total = REWRITTEN + WORD_LEFT_OUT * (more.length - fewer.length);
  let sharesAWord = false;
  for (const word of fewer) {
    const gaps = unpaired.map((other) => wordGap(word, other));
    const gap = Math.min(...gaps);
    if (gap === Infinity) return Infinity;
    const [other] = unpaired.splice(gaps.indexOf(gap), 1);
    sharesAWord ||= Math.min(word.length, other.length) >= (gap === 0 ? 2 : 3);
    total += gap;
  }
  return sharesAWord ? total : Infinity;
}

function nameGap(a, b) {
  if (a.key === b.key) return 0;
  if (a.letters && a.letters === b.letters) return REWRITTEN;
  const [fewer, more] = a.words.length <= b.words.length ? [a, b] : [b, a];
  const gap = gapByWords(fewer.words, more.words);
  return gap === Infinity && isTypo(a.letters, b.letters) ? REWRITTEN + 2 * TYPO : gap;
}

function parsed(name) {
  const words = plainWords(name);
  return { key: nameKey(name), words, letters: words.join('') };
}

/**
 * Gives a function from a name to those of `players` who may be meant by it, the closest first: the
 * same name, then an initial, a first name alone or a typo. They are to be offered, never assumed.
 */
export function nearNameFinder(players) {
  const known = players.map((player) => parsed(player.displayName));
  return (name) => {
    const wanted = parsed(name);
    const near = [];
    known.forEach((other, index) => {
      const gap = nameGap(wanted, other);
      if (gap < Infinity) near.push({ index, gap });
    });
    return near.sort((a, b) => a.gap - b.gap).map(({ index }) => players[index]);
  };
}
