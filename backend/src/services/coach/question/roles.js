import { anyOf, THEN } from './patterns.js';
import { PAIR_TOPICS } from './topicKinds.js';

const PLURALS = new Set(['they', 'them', 'their', 'theirs']);
const ASKS_FOR_SOMEONE = anyOf('who|whose|which|anyone|anybody');
const WHOLE_GROUP = anyOf('group|club|everyone|whose|who has');
const SIDE_BY_SIDE = anyOf('WE|(ME|PLAYER) and (ME|PLAYER)');
const NAMED_PAIR_AGAINST = anyOf(`(ME and PLAYER|PLAYER and ME|with PLAYER)${THEN}PLAYER`);
const WE_AGAINST = anyOf(`WE${THEN}PLAYER`);

const hasAsker = (sentence) => /ME|WE/.test(sentence);
const askWhich = (choices) => ({ doubt: 'whichPlayer', choices });

/** The other players whom a question is about, as `{ ids }`, or a `doubt`. */
function othersIn({ sentence, people, topic }, { pickedId, last }) {
  const names = people.filter(({ ids }) => ids);
  if (pickedId && names.length === 1) return { ids: [pickedId] };
  if (names.some(({ ids }) => ids.length === 0)) return { doubt: 'stranger' };
  const unclear = names.find(({ ids }) => ids.length > 1);
  if (unclear) return askWhich(unclear.ids);

  const named = [...new Set(names.flatMap(({ ids }) => ids))];
  const discussed = pickedId ? [pickedId] : (last.playerIds ?? []);
  const pronoun = people.find(({ person, ids }) => person === 'PLAYER' && !ids);
  if (named.length > 0) {
    // "Has he beaten Cara?" brings in someone else, but "Ben says he beats me" does not.
    const isAnother = people[0] === pronoun && !hasAsker(sentence);
    return { ids: isAnother ? [...new Set([...discussed.slice(0, 1), ...named])] : named };
  }
  if (!pronoun && !sentence.includes('WE') && !PAIR_TOPICS.has(topic)) return { ids: [] };
  if (discussed.length === 0) return { doubt: 'noPlayer' };
  const isBoth = pronoun ? PLURALS.has(pronoun.word) : !hasAsker(sentence);
  return discussed.length === 1 || isBoth ? { ids: discussed } : askWhich(discussed);
}

function withOthers(ids, { sentence, people, topic }, userId) {
  const [subjectId, otherId] = ids.length === 2 ? ids : [userId, ids[0]];
  const pair = { topic, subjectId, otherId };
  if (PAIR_TOPICS.has(topic)) return pair;
  // A comparison gives both ratings.
  if (topic === 'rating') return { ...pair, topic: 'comparison' };
  const owner = people.find(({ isPossessive }) => isPossessive)?.person;
  const isTheirs = !hasAsker(sentence) || (owner === 'PLAYER' && topic !== 'rank');
  if (isTheirs && ids.length === 1) return { topic, subjectId: ids[0] };
  if (topic !== 'form' && topic !== 'record') return pair;
  return { ...pair, topic: SIDE_BY_SIDE.test(sentence) ? 'together' : 'comparison' };
}

/** The asker's partner in "Have Ben and I beaten Bo?" or "How do we do against Bo?" */
function partnerIn(sentence, ids, { partnerId, playerIds = [] }) {
  if (ids.length === 2 && hasAsker(sentence) && NAMED_PAIR_AGAINST.test(sentence)) return ids[0];
  const discussed = partnerId ?? (playerIds.length === 1 && playerIds[0]);
  return ids.length === 1 && WE_AGAINST.test(sentence) && discussed !== ids[0] && discussed;
}

/** Settles whose figures are wanted: `{ topic, subjectId, otherId?, partnerId? }`, or a `doubt`. */
export function rolesIn(question, asker) {
  const { sentence, topic } = question;
  const { userId, pickedId } = asker;
  const { ids, ...doubt } = othersIn(question, asker);
  if (!ids) return doubt;
  const partnerId = topic === 'headToHead' && partnerIn(sentence, ids, asker.last);
  if (partnerId) return { topic, subjectId: userId, otherId: ids.at(-1), partnerId };
  if (ids.length > (hasAsker(sentence) ? 1 : 2)) {
    return ids.includes(pickedId) ? withOthers([pickedId], question, userId) : askWhich(ids);
  }
  if (ids.length > 0) return withOthers(ids, question, userId);
  // "Best partner?" is the asker's, but "Who has the longest run?" is not.
  const isAboutOthers =
    WHOLE_GROUP.test(sentence) ||
    (ASKS_FOR_SOMEONE.test(sentence) && !/Partner|Opponent/.test(topic));
  return isAboutOthers && !hasAsker(sentence) ? { doubt: 'topic' } : { topic, subjectId: userId };
}
