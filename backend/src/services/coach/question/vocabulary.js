import { nearNameFinder } from '@doubles/rules';
import { isPatternWord } from './patterns.js';

const GRAMMAR = new Set(
  `a about above actually after again ago all almost already also always am an and another any anybody
  anyone anything are around as ask at away be because been before being below between both but by
  can coach come could current currently day days did do does doing done down each either else enough
  even evening ever every everybody everyone exactly far feel few find first for from general get
  gets getting give go goes going gone got group guess had half hand happen has have having he hello her
  here hers hey hi him his hope how i if in into is it its just keep keeps kind know last let like
  likely long look looking looks lot lots love made make makes many may maybe me mean might mine
  moment more morning most much must my myself name need new next nice night no not now of off often
  oh ok okay on once one ones only or other others our ours ourselves out over own people person play played
  player players playing plays please point present pretty put quite rather real really right same
  say see seem seems she should show side since so some somebody someone something still such sure take
  team tell tennis than that the their theirs them then there these they thing things think this those
  though through time times to together too total tough two up us use usually very want was way we
  well went were what when where whether which while who whose why will wish with wonder would yes
  yet you your yours club court doubles game games match matches set sets`.split(/\s+/),
);

/** Whether a word has a meaning here other than somebody's name. */
export const isEveryday = (word) => GRAMMAR.has(word) || isPatternWord(word) || /^\d+$/.test(word);

const KEY_WORDS =
  `against backhand beaten better compare comparison exercise forehand improve opponent
  partner practise ranking rating record season together toughest volley worst`.split(/\s+/);
const nearKeyWords = nearNameFinder(KEY_WORDS.map((displayName) => ({ displayName })));

/** Mends a slip of the thumb in one of the words that topics turn on. */
export function respelt(word) {
  if (word.length < 5 || isEveryday(word)) return word;
  const isSlip = ({ displayName }) =>
    displayName[0] === word[0] && Math.abs(displayName.length - word.length) <= 1;
  return nearKeyWords(word).find(isSlip)?.displayName ?? word;
}
