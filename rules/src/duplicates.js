import { scoreText } from './sets.js';

/** Equal for two entries of one match, whichever team or player each lists first. */
export function matchFingerprint({ playedOn, teamA, teamB, sets }) {
  const [a, b] = [teamA, teamB].map((team) => [...team].sort().join('+'));
  // One recorder may give a tiebreak's points while another enters it as a plain 7–6.
  const games = sets.map(({ gamesA, gamesB, status }) => ({ gamesA, gamesB, status }));
  const sides = a < b ? [a, b, scoreText(games)] : [b, a, scoreText(games, 'B')];
  return [playedOn, ...sides].join('|');
}
