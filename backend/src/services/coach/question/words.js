import { plainWords, tidyName } from '@doubles/rules';

const WORD =
  /(?<comma>[,;] *)?(?<stop>[.?!:] *)?(?<typed><@\w+>|%|[\p{L}\p{M}\p{N}]+(?:['’‘`´][\p{L}\p{M}]+)*)/gu;
const APOSTROPHE_S = /['’‘`´]s$/i;
const JOINED_VERB = /^(.+)['’‘`´](re|ll|d)$/i;
const VERBS = { re: 'are', ll: 'will', d: 'would' };
const TAKES_IS = new Set('who what how where when why that it he she there let'.split(' '));

const SHORT_FORMS = new Map(
  Object.entries({
    whos: 'who is',
    whom: 'who',
    whats: 'what is',
    hows: 'how is',
    wheres: 'where is',
    hes: 'he is',
    shes: 'she is',
    im: 'i am',
    ive: 'i have',
    id: 'i would',
    weve: 'we have',
    theyve: 'they have',
    dont: 'do not',
    doesnt: 'does not',
    didnt: 'did not',
    havent: 'have not',
    hasnt: 'has not',
    isnt: 'is not',
    cant: 'can not',
    wont: 'will not',
    shouldnt: 'should not',
    u: 'you',
    '%': 'percent',
  }),
);

function longFormOf(typed, plain) {
  const [, subject, verb] = JOINED_VERB.exec(typed) ?? [];
  if (verb) return `${plainWords(subject).join('')} ${VERBS[verb.toLowerCase()]}`;
  return APOSTROPHE_S.test(typed) && TAKES_IS.has(plain) ? `${plain} is` : SHORT_FORMS.get(plain);
}

/**
 * A question's words as `{ word, isPossessive, isCapitalised, opensClause }`, plain and with short
 * forms written out. A mention of `pickedId` is one word, with that `playerId`.
 */
export function wordsOf(text, pickedId) {
  const found = [...tidyName(text).matchAll(WORD)].map(({ groups }) => groups);
  // Capitals say nothing where every word has one.
  const hasLowerCase = found.some(({ typed }) => /^\p{Ll}/u.test(typed));
  const words = [];
  found.forEach(({ comma, stop, typed }, index) => {
    if (typed === `<@${pickedId}>`) return words.push({ word: '', playerId: pickedId });
    if (typed === 's' && words.at(-1)?.playerId) return (words.at(-1).isPossessive = true);
    const plain = plainWords(typed.replace(APOSTROPHE_S, '')).join('') || typed;
    const isPossessive = APOSTROPHE_S.test(typed);
    const longForm = longFormOf(typed, plain);
    if (longForm) return words.push(...longForm.split(' ').map((word) => ({ word })));
    const isCapitalised = hasLowerCase && index > 0 && !stop && /^\p{Lu}\p{Ll}/u.test(typed);
    const opensClause = Boolean(comma ?? stop);
    return words.push({ word: plain, isPossessive, isCapitalised, opensClause });
  });
  return words;
}
