import { isBetween, matchFingerprint, positionOf } from '@doubles/rules';
import { conflict } from '../../utils/HttpError.js';
import { resultOf } from '../scorebook/results.js';
import { matchesOf } from './reading.service.js';
import { contentView, matchView } from './views.js';

// A match tiebreak is tallied as one game, and the same set entered as 7–6 as twelve more.
const gamesKey = ({ tally }) => (tally.gamesA + tally.gamesB) % 12;

export const fingerprintIn = (scorebook, match) => matchFingerprint(contentView(scorebook, match));

/** Refuses `match` if another live one has its date, teams and score. */
export async function checkNotDuplicate(scorebook, match) {
  const { results } = scorebook;
  const result = resultOf(match, scorebook.roster);
  const [dayStart, dayEnd] = [0, Infinity].map((order) =>
    positionOf(results, { playedOn: match.playedOn, order }),
  );
  // The scorebook narrows it down, so most saves need no look-up.
  const alike = results
    .slice(dayStart, dayEnd)
    .filter((other) => other.order !== result.order && gamesKey(other) === gamesKey(result))
    .filter((other) => isBetween(other, [result.a1, result.a2], [result.b1, result.b2]));
  if (alike.length === 0) return;

  const fingerprint = fingerprintIn(scorebook, match);
  const twin = (await matchesOf(scorebook, alike)).find(
    (other) => fingerprintIn(scorebook, other) === fingerprint,
  );
  if (!twin) return;
  throw conflict(
    'POSSIBLE_DUPLICATE',
    'This match seems to be in the scorebook already. Save it only if it is a different one.',
    { matchId: twin._id, match: matchView(scorebook, twin) },
  );
}
