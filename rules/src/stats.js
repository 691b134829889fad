import { STARTING_TENTHS, fromTenths } from './elo.js';
import { playersOf, sideOf } from './replay.js';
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
  results.forEach((result, position) => {
    const side = sideOf(result, playerId);
    if (!side || !isPlayed(result)) return;
    const { a1, a2, b1, b2, tally } = result;
    const onA = side === 'A';
    const isFirst = playerId === (onA ? a1 : b1);
    const outcome = outcomeFor(tally, side);
    addToRecord(record, tally, side);
    countWith(partners, onA ? (isFirst ? a2 : a1) : isFirst ? b2 : b1, outcome);
    countWith(opponents, onA ? b1 : a1, outcome);
    countWith(opponents, onA ? b2 : a2, outcome);
    outcomes.push(outcome);
    if (outcome === 'split') return;
    ratedPositions.push(position);
    const tenths = fold.tenthsAfter(position, (onA ? 0 : 2) + (isFirst ? 0 : 1));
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
 * them. A rated match is one with a winner.
 */
export function appearancesIn(results) {
  const appearances = new Map();
  for (const result of results) {
    const isRated = winnerOfTally(result.tally) !== 'none';
    for (const id of playersOf(result)) {
      const seen =
        appearances.get(id) ?? appearances.set(id, { matchCount: 0, ratedCount: 0 }).get(id);
      seen.matchCount += 1;
      if (isRated) seen.ratedCount += 1;
      seen.lastPlayedOn = result.playedOn;
    }
  }
  return appearances;
}
