import { playersOf, sideOf } from './replay.js';
import {
  addToRecord,
  emptyRecord,
  isPlayed,
  outcomeFor,
  recordIn,
  winPercentOf,
} from './records.js';

const HISTORY_POINTS = 200;
const FORM_MATCHES = 10;
const HEAD_TO_HEAD_MATCHES = 20;

const briefly = ({ played, won, lost }) => ({ played, won, lost });

/** At most `most` evenly spread items, with the first and the last among them. */
function thinned(items, most) {
  if (items.length <= most) return items;
  const step = (items.length - 1) / (most - 1);
  return Array.from({ length: most }, (_, index) => items[Math.round(index * step)]);
}

function partnerIn({ a1, a2, b1, b2 }, playerId, side) {
  if (side === 'A') return a1 === playerId ? a2 : a1;
  return b1 === playerId ? b2 : b1;
}

/** One player's totals, rating history, recent form and partners. */
export function profileOf(results, fold, playerId) {
  const record = emptyRecord();
  const partners = new Map();
  const outcomes = [];
  const ratedPositions = [];
  results.forEach((result, position) => {
    const side = sideOf(result, playerId);
    if (!side || !isPlayed(result)) return;
    addToRecord(record, result.tally, side);
    addToRecord(recordIn(partners, partnerIn(result, playerId, side)), result.tally, side);
    const outcome = outcomeFor(result.tally, side);
    outcomes.push(outcome);
    if (outcome !== 'split') ratedPositions.push(position);
  });

  return {
    stats: { ...record, winPercent: winPercentOf(record) },
    history: thinned(ratedPositions, HISTORY_POINTS).map((position) => ({
      playedOn: results[position].playedOn,
      rating: fold.changesAt(position).find((change) => change.userId === playerId).after,
    })),
    form: outcomes.slice(-FORM_MATCHES),
    partners: [...partners]
      .map(([partnerId, together]) => ({ playerId: partnerId, ...briefly(together) }))
      .sort((first, second) => second.played - first.played || second.won - first.won),
  };
}

function summaryFor(shared, playerId) {
  const record = emptyRecord();
  for (const result of shared) {
    if (isPlayed(result)) addToRecord(record, result.tally, sideOf(result, playerId));
  }
  return { ...briefly(record), results: shared.slice(-HEAD_TO_HEAD_MATCHES).reverse() };
}

/** Two players as opponents and as partners, from the first one's side, newest results first. */
export function headToHeadOf(results, firstId, secondId) {
  const [opponents, partners] = [[], []];
  for (const result of results) {
    const firstSide = sideOf(result, firstId);
    const secondSide = firstSide && sideOf(result, secondId);
    if (secondSide) (firstSide === secondSide ? partners : opponents).push(result);
  }
  return { opponents: summaryFor(opponents, firstId), partners: summaryFor(partners, firstId) };
}

/** A Map from player id to `{ matchCount, lastPlayedOn }`, over every result that names them. */
export function appearancesIn(results) {
  const appearances = new Map();
  for (const result of results) {
    for (const id of playersOf(result)) {
      const seen = appearances.get(id) ?? appearances.set(id, { matchCount: 0 }).get(id);
      seen.matchCount += 1;
      seen.lastPlayedOn = result.playedOn;
    }
  }
  return appearances;
}
