import { EXERCISES, outcomeFor, sideOf } from '@doubles/rules';
import { ENOUGH_MATCHES, tooFewLine } from './phrases.js';

// The first that fits is taken, so the shot comes before the net that it goes into.
const ASKED_FOR = [
  [/\b(warm ?up|warming up|loosen)\b/, 'before-you-play'],
  [/\b(cool ?down|stretch\w*|mobility|flexib\w*)\b/, 'after-the-match'],
  [
    /\b(serv(es?|ing|ice)|toss|fault\w*)\b/,
    'trunk-and-shoulders',
    'For the serve, start with the toss: a little in front, and high enough that you reach up to it.',
  ],
  [/\b(smash\w*|overheads?|core|shoulders?)\b/, 'trunk-and-shoulders'],
  [/\b(volley\w*|poach\w*|lobs?)\b/, 'cover-the-net'],
  [/\b(footwork|return\w*|speed|slow|quicker|faster|movement)\b/, 'split-step-and-go'],
  [/\b(strength|stronger|legs?|low balls?)\b/, 'legs-for-low-balls'],
  [
    /\b(backhands?|slice)\b/,
    'shadow-strokes',
    'For the backhand, turn your shoulders early, get below the ball and swing up through it.',
  ],
  [
    /\b(forehands?|groundstrokes?|topspin)\b/,
    'shadow-strokes',
    'For the forehand, meet the ball out in front and swing from low to high.',
  ],
  [
    /\b(in|into) the net\b/,
    'shadow-strokes',
    'Aim a metre above the net, and swing from low to high.',
  ],
  [/\bnet\b/, 'cover-the-net'],
  [/\b(stamina|endurance|fit|fitter|fitness|tired|energy|steam)\b/, 'third-set-stamina'],
];

function longMatches(results, userId) {
  const record = { won: 0, lost: 0, split: 0 };
  for (const result of results) {
    const side = result.tally.setsA + result.tally.setsB >= 3 && sideOf(result, userId);
    if (side) record[outcomeFor(result.tally, side)] += 1;
  }
  return record;
}

function fromScores({ results, subject: me }) {
  if (me.stats.played < ENOUGH_MATCHES) {
    const reason = `${tooFewLine(me, 'what needs work')} Footwork helps everyone meanwhile.`;
    return { reason, sessionId: 'split-step-and-go' };
  }
  const { won, lost } = longMatches(results, me.id);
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
  const [, askedId, tip] = ASKED_FOR.find(([pattern]) => pattern.test(question.sentence)) ?? [];
  const { reason, sessionId } = askedId
    ? { sessionId: askedId, reason: tip }
    : fromScores(question);
  const { title, summary } = EXERCISES.find(({ id }) => id === sessionId);
  return {
    lines: [
      reason,
      !askedId &&
        question.namedIds.length > 0 &&
        'I can’t tell from scores how to beat one player.',
      `Try “${title}” in Exercises. ${summary}`,
      'Scores can’t show technique. For that, send a clip to Video review.',
    ],
    sessionId,
  };
}
