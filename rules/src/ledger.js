import { STARTING_TENTHS, fromTenths, tenthsAtStake } from './elo.js';
import { winnerOfTally } from './sets.js';

// A "result" is what the figures need of a live match: { order, playedOn, a1, a2, b1, b2, tally }.
// It is flat because a server holds very many. `order` says when the match was first accepted.

export function inReplayOrder(first, second) {
  if (first.playedOn === second.playedOn) return first.order - second.order;
  return first.playedOn < second.playedOn ? -1 : 1;
}

/** How many of the sorted `results` come before `{ playedOn, order }`. */
export function positionOf(results, place) {
  let [low, high] = [0, results.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (inReplayOrder(results[middle], place) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const playersOf = ({ a1, a2, b1, b2 }) => [a1, a2, b1, b2];

/** "A", "B", or null for someone who did not play. */
export function sideOf({ a1, a2, b1, b2 }, playerId) {
  if (a1 === playerId || a2 === playerId) return 'A';
  return b1 === playerId || b2 === playerId ? 'B' : null;
}

// A power costs more than all the rest of a replay step, and the same gaps keep coming up.
const stakesByGap = new Map();

/** The tenths at stake when the winners' two ratings add up to `gap` more than the losers'. */
const stakeAt = (gap) =>
  stakesByGap.get(gap) ?? stakesByGap.set(gap, tenthsAtStake(gap / 2, 0)).get(gap);

/** Replays sorted results from 1500. Gives the final ratings and each result's changes. */
export function foldRatings(results) {
  const players = new Map();
  const playerFor = (id) => players.get(id) ?? players.set(id, { tenths: STARTING_TENTHS }).get(id);
  const tenthsBefore = new Int32Array(results.length * 4);
  const gains = new Int16Array(results.length);

  results.forEach((result, position) => {
    const winner = winnerOfTally(result.tally);
    if (winner === 'none') return;
    const four = [
      playerFor(result.a1),
      playerFor(result.a2),
      playerFor(result.b1),
      playerFor(result.b2),
    ];
    const leadOfA = four[0].tenths + four[1].tenths - four[2].tenths - four[3].tenths;
    const gain = winner === 'A' ? stakeAt(leadOfA) : -stakeAt(-leadOfA);
    gains[position] = gain;
    for (let seat = 0; seat < 4; seat += 1) {
      tenthsBefore[position * 4 + seat] = four[seat].tenths;
      four[seat].tenths += seat < 2 ? gain : -gain;
    }
  });

  return {
    ratingOf: (playerId) => fromTenths(players.get(playerId)?.tenths ?? STARTING_TENTHS),
    changesAt(position) {
      if (winnerOfTally(results[position].tally) === 'none') return [];
      return playersOf(results[position]).map((userId, seat) => {
        const before = tenthsBefore[position * 4 + seat];
        const after = before + (seat < 2 ? gains[position] : -gains[position]);
        return { userId, before: fromTenths(before), after: fromTenths(after) };
      });
    },
  };
}
