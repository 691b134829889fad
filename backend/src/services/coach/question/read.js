import { asksTooMuch } from './conditions.js';
import { carriesOn, followUpTopic } from './followUps.js';
import { anyOf } from './patterns.js';
import { takePeriod } from './periods.js';
import { rolesIn } from './roles.js';
import { sentenceOf } from './sentence.js';
import { PLAYER_TOPICS } from './topicKinds.js';
import { topicOf } from './topics.js';

const ONLY_A_NAME = anyOf('^((ME mean|ME meant|no|sorry|oh) )*PLAYER$');
const UNSURE = { doubt: 'topic' };

const idsOf = (people) => people.filter(({ ids }) => ids?.length === 1).map(({ ids }) => ids[0]);

/** The player whom a message picks, when the coach has just asked which one was meant. */
function choiceIn({ sentence, people }, last) {
  const chosen = people.at(-1)?.ids?.filter((id) => last.choices?.includes(id));
  return ONLY_A_NAME.test(sentence) && chosen?.length === 1 ? chosen[0] : undefined;
}

function meaningOf(question, asker) {
  const { sentence, people } = question;
  const { last, pickedId } = asker;
  const ownTopic = topicOf(sentence);
  const followUp = ownTopic ? undefined : followUpTopic(question, last);
  const isBarePick = pickedId && idsOf(people).length === 0;
  const topic = ownTopic ?? followUp ?? (isBarePick ? 'comparison' : undefined);
  if (!topic) return UNSURE;
  if (!PLAYER_TOPICS.has(topic) && topic !== 'leaders') return { topic };
  if (asksTooMuch(sentence, topic)) return UNSURE;

  const period = question.period ?? (carriesOn(sentence) ? last.period : undefined);
  if (topic === 'leaders') return sentence.includes('PLAYER') ? UNSURE : { topic, period };
  if (followUp && people.length === 0) {
    const { subjectId, otherId, partnerId } = last;
    return { topic, period, subjectId, otherId, partnerId };
  }
  return { period, ...rolesIn({ ...question, topic }, asker) };
}

/**
 * Works out what is asked: first who it names, then the period, then the topic from the words that
 * are left. Gives the topic, period and players' roles, or a `doubt` in place of the topic, with
 * the `memory` that the next question is read against as `last`.
 */
export function readQuestion(text, { last = {}, picks = [], ...known }) {
  const asker = { ...known, last, picks: known.pickedId ? [known.pickedId, ...picks] : picks };
  const { sentence: whole, people } = sentenceOf(text, asker);
  const { period, rest: sentence } = takePeriod(whole, asker);
  const question = { sentence, people, period };

  const pickedId = choiceIn(question, last);
  if (pickedId) {
    return readQuestion(last.text, { ...known, pickedId, picks: last.picks, last: last.before });
  }
  const meaning = meaningOf(question, asker);
  const namedIds = idsOf(people);
  const guessedIds = idsOf(people.filter(({ isGuess }) => isGuess));
  const memory = memoryAfter({ ...meaning, text, namedIds }, asker);
  return { ...meaning, sentence, namedIds, guessedIds, memory };
}

function memoryAfter(meaning, asker) {
  const { topic, subjectId, otherId, partnerId, period, choices, text, namedIds } = meaning;
  const { userId, picks } = asker;
  const before = asker.last.before ?? asker.last;
  if (choices) return { ...before, before, choices, text, picks };
  // Small talk leaves the conversation where it was.
  if (!subjectId && topic !== 'leaders') {
    return namedIds.length > 0 ? { playerIds: namedIds.slice(0, 2) } : before;
  }
  const others = [subjectId, otherId].filter((id) => id && id !== userId);
  const playerIds = others.length > 0 ? others : before.playerIds;
  const isAboutMe = subjectId === userId;
  return { topic, subjectId, otherId, partnerId, period, playerIds, isAboutMe };
}
