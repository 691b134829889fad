export const PARTNER_TOPICS = new Set(['bestPartner', 'worstPartner', 'usualPartner']);

export const OPPONENT_TOPICS = new Set([
  'toughestOpponent',
  'easiestOpponent',
  'usualOpponent',
  'mostLosses',
  'mostWins',
]);

export const PAIR_TOPICS = new Set(['comparison', 'headToHead', 'together']);

/** Those that are answered with the figures of one player or two. */
export const PLAYER_TOPICS = new Set([
  ...PARTNER_TOPICS,
  ...OPPONENT_TOPICS,
  ...PAIR_TOPICS,
  ...['form', 'record', 'rank', 'rating', 'peakRating', 'ratingChange', 'lastMatch'],
]);
