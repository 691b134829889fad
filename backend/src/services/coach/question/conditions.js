import { anyOf } from './patterns.js';
import { OPPONENT_TOPICS, PARTNER_TOPICS } from './topicKinds.js';
import { isEveryday } from './vocabulary.js';

const CONDITION =
  /\b(?:in|on|at|during|under|when|after|before)(?: (?:the|a|an|ME|it|is))* ([a-z]+)/g;
const NOT_COUNTED = anyOf(
  'without|except|singles|mixed|tiebreaks?|tie breaks?|tournaments?|cups?|aces?|faults?|winners|bagels?|comebacks?|left handers|lefties',
  '(first|second|third|deciding|final|three|straight) (sets?|setters?)|(in|on|at) the (mornings?|evenings?|weekends?)',
  '(biggest|best|worst|heaviest|closest) (wins?|loss|defeat|match|result|score)|(best|top|strongest|worst) (pairs?|teams?(?! mates?)|duo)',
  '(longest|best|worst) (\\S+ )?(streak|run)|(lowest|worst) (ever )?rating|most improved|who( \\S+){0,2} (bottom|lowest)|most points',
  '(how many|number of) (?!games|sets|matches|times|wins|losses|defeats|points|places|more|of|have|has|did|do|does)\\S+',
);
const ABOUT_THE_APP = anyOf(
  '(how|where) (do|can) (ME|WE|you) (record|add|enter|save|change|edit|correct|delete|remove|reset|invite|join|leave|export|share)',
);
const ASKS_WHO = anyOf(
  '^(and |so )?(who|which (player|partner|opponent))(?!.* (or|between|WE|each|when (ME|PLAYER) plays? (ME|PLAYER))( |$))',
);
const NAME_PLAYERS = new Set(['leaders', 'lastMatch', 'comparison']);
const TURNED_ROUND = anyOf('never|(have|has) (ME |PLAYER )?not|least|fewest|yet');

/** Whether a question has a condition that the figures would ignore, and so answer another one. */
export function asksTooMuch(sentence, topic) {
  if (NOT_COUNTED.test(sentence) || ABOUT_THE_APP.test(sentence)) return true;
  if ([...sentence.matchAll(CONDITION)].some(([, word]) => !isEveryday(word))) return true;
  const picksSomeone = PARTNER_TOPICS.has(topic) || OPPONENT_TOPICS.has(topic);
  if (ASKS_WHO.test(sentence) && !picksSomeone && !NAME_PLAYERS.has(topic)) return true;
  const isTheWorst = topic === 'worstPartner' || topic === 'toughestOpponent';
  return picksSomeone && !isTheWorst && TURNED_ROUND.test(sentence);
}
