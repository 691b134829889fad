import { anyOf } from './patterns.js';
import { OPPONENT_TOPICS, PARTNER_TOPICS, PLAYER_TOPICS } from './topicKinds.js';

const FILLER =
  '(and|but|so|now|then|ok|okay|what|who|how|about|for|just|only|the|is|same|instead|too|ME|PLAYER)';
const SAYS_NOTHING_NEW = anyOf(`^(${FILLER}( |$))*$`);
const OTHER_END = anyOf(`^(${FILLER} )*(?<end>best|easiest|worst|toughest|hardest)( one)?$`);
const CARRIES_ON = anyOf('^(and|but|now|then|ok|okay|same|(what|how) about)');
const WHY = anyOf('^((and|but) )?(why( is that|( is it)? so (low|high))?|how come)$');

const ENDS = [
  { best: 'bestPartner', worst: 'worstPartner' },
  { best: 'easiestOpponent', worst: 'toughestOpponent' },
  { best: 'mostWins', worst: 'mostLosses' },
];

export const carriesOn = (sentence) => CARRIES_ON.test(sentence);

function topicWithAnother(sentence, people, last) {
  if (!carriesOn(sentence) || !PLAYER_TOPICS.has(last.topic)) return 'comparison';
  // After "Who is my best partner?", "And Ben?" is the record with him, and "And Ben's?" is his.
  if (last.isAboutMe && !people.some(({ isPossessive }) => isPossessive)) {
    if (PARTNER_TOPICS.has(last.topic)) return 'together';
    if (OPPONENT_TOPICS.has(last.topic)) return 'headToHead';
  }
  return last.topic;
}

/** The topic of a question that leans on the last, such as "And Cara?" or "And the worst?" */
export function followUpTopic({ sentence, people, period }, last) {
  const end = OTHER_END.exec(sentence)?.groups.end;
  if (end) {
    const ends = ENDS.find(({ best, worst }) => [best, worst].includes(last.topic));
    return end === 'best' || end === 'easiest' ? ends?.best : ends?.worst;
  }
  if (WHY.test(sentence) && last.topic === 'rating') return 'ratingChange';
  if (!SAYS_NOTHING_NEW.test(sentence)) return undefined;
  if (sentence.includes('PLAYER')) return topicWithAnother(sentence, people, last);
  if (last.topic === 'leaders' && sentence.includes('ME')) return 'rank';
  const hasFigures = PLAYER_TOPICS.has(last.topic) || last.topic === 'leaders';
  return hasFigures && (period || sentence.includes('ME')) ? last.topic : undefined;
}
