// A question is matched as plain words, in which the asker is ME, another player is PLAYER, and the
// two together are WE.

const patternWords = new Set();

/** A test for any of these runs of whole words. Their words join the coach's vocabulary. */
export function anyOf(...patterns) {
  const source = patterns.join('|');
  for (const [, word, isOptional] of source.matchAll(/(?<!\\)([a-z]+)(\?)?/g)) {
    patternWords.add(word);
    if (isOptional) patternWords.add(word.slice(0, -1));
  }
  return new RegExp(`(?<!\\S)(?:${source})(?!\\S)`);
}

export const isPatternWord = (word) => patternWords.has(word);

/** Any number of words, or none, between two parts of a pattern. */
export const THEN = '(?: \\S+)* ';
/** The same, but a few words at most. */
export const SOON = '(?: \\S+){0,3} ';
export const ONE = '(?:ME|PLAYER)';
