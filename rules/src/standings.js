import { foldRatings } from './replay.js';
import { addToRecord, isPlayed, recordIn } from './records.js';
import { seasonCounts } from './seasons.js';

const byMerit = (first, second) =>
  second.won - first.won ||
  second.setDifference - first.setDifference ||
  second.rating - first.rating;

/** Sorts rows by merit. Rows that are level on everything share a rank: 1, 1, 3. */
function ranked(rows) {
  rows.sort(
    (first, second) => byMerit(first, second) || (first.playerId < second.playerId ? -1 : 1),
  );
  let rank = 0;
  return rows.map((row, index) => {
    if (index === 0 || byMerit(rows[index - 1], row) !== 0) rank = index + 1;
    return { rank, ...row };
  });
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

  const { ratingOf } = end === results.length ? fold : foldRatings(results.slice(0, end), fold);
  const rows = [...records].map(([playerId, { played, won, lost, setsWon, setsLost }]) => ({
    playerId,
    played,
    won,
    lost,
    setDifference: setsWon - setsLost,
    rating: ratingOf(playerId),
  }));
  return { rows: ranked(rows), matchCount };
}
