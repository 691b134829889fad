import { plainText } from '@doubles/rules';

// Letters that have no accent to take off, as people type them without the key.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** The words of a question or a name, without case, accents, punctuation or a possessive. */
export const wordsOf = (text) =>
  plainText(text.replace(/[’‘`´]/g, "'"))
    .replace(/[øłđıßæœ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/'s\b|'/g, '')
    .replaceAll('%', ' percent ')
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
