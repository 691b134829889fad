import { foldRatings } from './replay.js';
import { addToRecord, isPlayed, recordIn } from './records.js';
import { seasonCounts } from './seasons.js';

const byRating = (first, second) => second.rating - first.rating;

const byMerit = (first, second) =>
  second.won - first.won || second.setDifference - first.setDifference || byRating(first, second);

/** Numbers sorted rows. Those that `compare` finds level share a rank: 1, 1, 3. */
function withRanks(rows, compare) {
  let rank = 0;
  return rows.map((row, index) => {
    if (index === 0 || compare(rows[index - 1], row) !== 0) rank = index + 1;
    return { rank, ...row };
  });
}

/** A closed season's ratings are replayed without any match that was first recorded after its close. */
function foldForTable(results, season, end, fold) {
  const isKnown = ({ order }, position) =>
    position < end && (season?.status !== 'closed' || order <= season.closedAtOrder);
  return results.every(isKnown) ? fold : foldRatings(results.filter(isKnown), fold);
}

/**
 * The table of a season, or of all time when `season` is null. Ratings are those after the last
 * match that it counts. Pass the `fold` of all the results where it is already at hand.
 */
export function standingsOf(results, season, fold = foldRatings(results)) {
  const records = new Map();
  let matchCount = 0;
  let end = 0;
  results.forEach((result, position) => {
    if (season && !seasonCounts(season, result)) return;
    matchCount += 1;
    end = position + 1;
    if (!isPlayed(result)) return;
    addToRecord(recordIn(records, result.a1), result.tally, 'A');
    addToRecord(recordIn(records, result.a2), result.tally, 'A');
    addToRecord(recordIn(records, result.b1), result.tally, 'B');
    addToRecord(recordIn(records, result.b2), result.tally, 'B');
  });

  const { ratingOf } = foldForTable(results, season, end, fold);
  const rows = [...records].map(([playerId, { played, won, lost, setsWon, setsLost }]) => ({
    playerId,
    played,
    won,
    lost,
    setDifference: setsWon - setsLost,
    rating: ratingOf(playerId),
  }));
  rows.sort(
    (first, second) => byMerit(first, second) || (first.playerId < second.playerId ? -1 : 1),
  );
  return { rows: withRanks(rows, byMerit), matchCount };
}

/** How many of a table's matches ended `level`, or were `unfinished` with no completed set. */
export function undecidedIn({ rows, matchCount }) {
  const total = (field) => rows.reduce((sum, row) => sum + row[field], 0);
  const played = total('played') / 4;
  return { level: played - total('won') / 2, unfinished: matchCount - played };
}

/** The ids of those who share first place. Nobody leads a table in which no match was won. */
export const leadersOf = (rows) =>
  rows.filter(({ rank, won }) => rank === 1 && won > 0).map(({ playerId }) => playerId);

/** Players by rating. Those with no rated match come last, with a null `rank`. */
export function ratingRanksOf(players) {
  const isUnranked = ({ ratedCount }) => ratedCount === 0;
  const rated = players.filter((player) => !isUnranked(player));
  return [
    ...withRanks(rated.sort(byRating), byRating),
    ...players.filter(isUnranked).map((player) => ({ rank: null, ...player })),
  ];
}
