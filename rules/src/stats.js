import { STARTING_TENTHS, fromTenths } from './elo.js';
import { foldRatings, playersOf, sideOf } from './replay.js';
import { addToRecord, emptyRecord, isPlayed, outcomeFor, winPercentOf } from './records.js';
import { seasonCounts } from './seasons.js';
import { winnerOfTally } from './sets.js';

const HISTORY_POINTS = 200;
const FORM_MATCHES = 10;

/** At most `most` evenly spread items, with the first, the last and `kept` among them. */
function thinned(items, most, kept) {
  if (items.length <= most) return items;
  const step = (items.length - 1) / (most - 1);
  const chosen = Array.from({ length: most }, (_, index) => items[Math.round(index * step)]);
  if (kept !== undefined && !chosen.includes(kept)) {
    chosen[
      Math.min(
        most - 2,
        chosen.findIndex((item) => item > kept),
      )
    ] = kept;
  }
  return chosen;
}

/** Counts a match that had this `outcome` towards the player's record with or against `playerId`. */
function countWith(records, playerId, outcome) {
  const record =
    records.get(playerId) ??
    records.set(playerId, { playerId, played: 0, won: 0, lost: 0 }).get(playerId);
  record.played += 1;
  if (outcome === 'won') record.won += 1;
  if (outcome === 'lost') record.lost += 1;
}

const mostPlayedFirst = (records) =>
  [...records.values()].sort(
    (first, second) => second.played - first.played || second.won - first.won,
  );

/** One player's totals, rating history (which always holds their peak), form, partners and opponents. */
export function profileOf(results, fold, playerId) {
  const record = emptyRecord();
  const [partners, opponents] = [new Map(), new Map()];
  const outcomes = [];
  const ratedPositions = [];
  let peak = { tenths: STARTING_TENTHS };
  fold.eachResultOf(playerId, (position, seat) => {
    const result = results[position];
    if (!isPlayed(result)) return;
    const four = playersOf(result);
    const side = seat < 2 ? 'A' : 'B';
    const outcome = outcomeFor(result.tally, side);
    addToRecord(record, result.tally, side);
    // Seats 0 and 1 are a team, and so are 2 and 3.
    countWith(partners, four[seat ^ 1], outcome);
    countWith(opponents, four[seat < 2 ? 2 : 0], outcome);
    countWith(opponents, four[seat < 2 ? 3 : 1], outcome);
    outcomes.push(outcome);
    if (outcome === 'split') return;
    ratedPositions.push(position);
    const tenths = fold.tenthsAfter(position, seat);
    if (tenths > peak.tenths) peak = { tenths, position };
  });

  const pointAt = (position) => ({
    playedOn: results[position].playedOn,
    rating: fromTenths(fold.tenthsAfter(position, playersOf(results[position]).indexOf(playerId))),
  });
  return {
    stats: { ...record, winPercent: winPercentOf(record) },
    history: thinned(ratedPositions, HISTORY_POINTS, peak.position).map(pointAt),
    form: outcomes.slice(-FORM_MATCHES),
    partners: mostPlayedFirst(partners),
    opponents: mostPlayedFirst(opponents),
  };
}

function summaryFor(shared, playerId) {
  const record = emptyRecord();
  for (const result of shared) {
    if (isPlayed(result)) addToRecord(record, result.tally, sideOf(result, playerId));
  }
  return { ...record, matchCount: shared.length, results: shared };
}

/**
 * Two players as opponents and as partners, from the first one's side, in a season or all time.
 * Each has a record, and every one of their `results` in replay order.
 */
export function headToHeadOf(results, firstId, secondId, season) {
  const [opponents, partners] = [[], []];
  for (const result of results) {
    const firstSide = sideOf(result, firstId);
    const secondSide = firstSide && sideOf(result, secondId);
    if (secondSide && (!season || seasonCounts(season, result))) {
      (firstSide === secondSide ? partners : opponents).push(result);
    }
  }
  return { opponents: summaryFor(opponents, firstId), partners: summaryFor(partners, firstId) };
}

/**
 * A Map from player id to `{ matchCount, ratedCount, lastPlayedOn }`, over every result that names
 * them. A rated match is one with a winner. Pass the results' `fold` where it is already at hand.
 */
export function appearancesIn(results, { replay: { players, seats } } = foldRatings(results)) {
  const seen = [...players].map(() => ({ matchCount: 0, ratedCount: 0, lastPlayedOn: null }));
  results.forEach(({ tally, playedOn }, position) => {
    const rated = winnerOfTally(tally) === 'none' ? 0 : 1;
    for (let seat = 0; seat < 4; seat += 1) {
      const player = seen[seats[position * 4 + seat]];
      player.matchCount += 1;
      player.ratedCount += rated;
      player.lastPlayedOn = playedOn;
    }
  });
  return new Map(
    [...players]
      .map(([id, { number }]) => [id, seen[number]])
      .filter(([, { matchCount }]) => matchCount > 0),
  );
}
