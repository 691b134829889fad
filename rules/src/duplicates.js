import { scoreText } from './sets.js';

const teamKeys = ({ teamA, teamB }) => [teamA, teamB].map((team) => [...team].sort().join('+'));

/** Equal for matches between the same two teams on the same day, whoever is listed first. */
export const pairingKey = (match) => [match.playedOn, ...teamKeys(match).sort()].join('|');

/** The sets as the team that sorts first saw them. */
function scoreKey(match, sets) {
  const [a, b] = teamKeys(match);
  return scoreText(sets, a < b ? 'A' : 'B');
}

/** Equal for two entries of one match, whichever team or player each lists first. */
export function matchFingerprint(match) {
  // One recorder may give a tiebreak's points while another enters it as a plain 7–6.
  const games = match.sets.map(({ gamesA, gamesB, status }) => ({ gamesA, gamesB, status }));
  return `${pairingKey(match)}|${scoreKey(match, games)}`;
}

/** Whether a saved match already says all that an edit to `entry` would make it say. */
export const saysTheSame = (match, entry) =>
  pairingKey(match) === pairingKey(entry) &&
  scoreKey(match, match.sets) === scoreKey(entry, entry.sets) &&
  (match.seasonId ?? null) === (entry.seasonId ?? null) &&
  [undefined, match.tournamentMatchId].includes(entry.tournamentMatchId);
