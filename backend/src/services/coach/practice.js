import { EXERCISES, outcomeFor, sideOf } from '@doubles/rules';
import { ENOUGH_MATCHES, tooFewLine } from './figures.js';

const ASKED_FOR = Object.entries({
  'before-you-play': /\b(warm ?up|warming up|loosen)\b/,
  'after-the-match': /\b(cool ?down|stretch\w*|mobility|flexib\w*)\b/,
  'trunk-and-shoulders': /\b(serv\w+|smash\w*|overheads?|core|shoulders?)\b/,
  'cover-the-net': /\b(net|volley\w*|poach\w*|lobs?)\b/,
  'split-step-and-go': /\b(footwork|returns?|speed|quicker|faster|movement)\b/,
  'legs-for-low-balls': /\b(strength|stronger|legs?|low balls?|forehands?|backhands?)\b/,
  'third-set-stamina': /\b(stamina|endurance|fit|fitter|fitness|tired)\b/,
});

function longMatches(results, userId) {
  const record = { won: 0, lost: 0, split: 0 };
  for (const result of results) {
    const side = result.tally.setsA + result.tally.setsB >= 3 && sideOf(result, userId);
    if (side) record[outcomeFor(result.tally, side)] += 1;
  }
  return record;
}

function fromScores({ scorebook, me }) {
  if (me.stats.played < ENOUGH_MATCHES) {
    const reason = `${tooFewLine(me, 'what needs work')} Footwork helps everyone meanwhile.`;
    return { reason, sessionId: 'split-step-and-go' };
  }
  const { won, lost } = longMatches(scorebook.results, me.id);
  if (won + lost >= ENOUGH_MATCHES && lost > won) {
    const reason = `In matches of three sets or more you have won ${won} and lost ${lost}, so stamina may help.`;
    return { reason, sessionId: 'third-set-stamina' };
  }
  const { gamesWon, gamesLost } = me.stats;
  const games = `You have won ${gamesWon} games and lost ${gamesLost}`;
  return gamesWon < gamesLost
    ? { reason: `${games}, so start with reaching more balls.`, sessionId: 'split-step-and-go' }
    : { reason: `${games}, so build on that at the net.`, sessionId: 'cover-the-net' };
}

/** An exercise for what the question names, or else for what the scores suggest. */
export function practice(question) {
  const text = question.words.join(' ');
  const asked = ASKED_FOR.find(([, pattern]) => pattern.test(text));
  const { reason, sessionId } = asked ? { sessionId: asked[0] } : fromScores(question);
  const { title, summary } = EXERCISES.find(({ id }) => id === sessionId);
  return {
    lines: [
      reason,
      `Try “${title}” in Exercises. ${summary}`,
      'Scores can’t show technique. For that, send a clip to Video review.',
    ],
    sessionId,
  };
}
