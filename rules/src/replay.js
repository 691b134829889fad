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

// A "replay" holds each player's `number` and `tenths`. For each result it holds the numbers in its
// four `seats`, those players' tenths `before` it, and the `gains` of team A.

const blankReplay = (results) => ({
  results,
  players: new Map(),
  seats: new Uint16Array(results.length * 4),
  before: new Int32Array(results.length * 4),
  gains: new Int16Array(results.length),
});

const playerIn = ({ players }, id) =>
  players.get(id) ?? players.set(id, { number: players.size, tenths: STARTING_TENTHS }).get(id);

function playResult(replay, position) {
  const { a1, a2, b1, b2, tally } = replay.results[position];
  const four = [
    playerIn(replay, a1),
    playerIn(replay, a2),
    playerIn(replay, b1),
    playerIn(replay, b2),
  ];
  const leadOfA = four[0].tenths + four[1].tenths - four[2].tenths - four[3].tenths;
  const winner = winnerOfTally(tally);
  let gain = 0;
  if (winner !== 'none') gain = winner === 'A' ? stakeAt(leadOfA) : -stakeAt(-leadOfA);
  replay.gains[position] = gain;
  for (let seat = 0; seat < 4; seat += 1) {
    replay.seats[position * 4 + seat] = four[seat].number;
    replay.before[position * 4 + seat] = four[seat].tenths;
    four[seat].tenths += seat < 2 ? gain : -gain;
  }
}

/** Takes over the opening results that `earlier` shares, if they are most of it. Gives their count. */
function resume(replay, earlier) {
  const differs = earlier.results.findIndex((result, index) => result !== replay.results[index]);
  const shared = differs === -1 ? earlier.results.length : differs;
  if (shared < earlier.results.length * 0.75) return 0;

  replay.seats.set(earlier.seats.subarray(0, shared * 4));
  replay.before.set(earlier.before.subarray(0, shared * 4));
  replay.gains.set(earlier.gains.subarray(0, shared));
  for (const [id, player] of earlier.players) replay.players.set(id, { ...player });
  for (let position = earlier.results.length - 1; position >= shared; position -= 1) {
    playersOf(earlier.results[position]).forEach((id, seat) => {
      playerIn(replay, id).tenths = earlier.before[position * 4 + seat];
    });
  }
  return shared;
}

/** The tenths of the player in `seat`, 0 to 3, once the result at `position` is counted. */
const tenthsAfter = ({ before, gains }, position, seat) =>
  before[position * 4 + seat] + (seat < 2 ? gains[position] : -gains[position]);

function changesAt(replay, position) {
  const { results, before } = replay;
  if (winnerOfTally(results[position].tally) === 'none') return [];
  return playersOf(results[position]).map((userId, seat) => ({
    userId,
    before: fromTenths(before[position * 4 + seat]),
    after: fromTenths(tenthsAfter(replay, position, seat)),
  }));
}

/** Calls `visit(position, seat)` for each of a player's results. Numbers compare quicker than ids. */
function eachResultOf({ players, seats }, playerId, visit) {
  const number = players.get(playerId)?.number ?? -1;
  for (let at = 0; at < seats.length; at += 1) {
    if (seats[at] === number) visit(at >> 2, at & 3);
  }
}

/**
 * Replays sorted results from 1500. Gives the final ratings and each result's changes. An `earlier`
 * fold only saves time, by sparing the results that both begin with.
 */
export function foldRatings(results, earlier) {
  const replay = blankReplay(results);
  const start = earlier ? resume(replay, earlier.replay) : 0;
  for (let position = start; position < results.length; position += 1) playResult(replay, position);
  return {
    replay,
    ratingOf: (playerId) => fromTenths(replay.players.get(playerId)?.tenths ?? STARTING_TENTHS),
    changesAt: (position) => changesAt(replay, position),
    eachResultOf: (playerId, visit) => eachResultOf(replay, playerId, visit),
    tenthsAfter: (position, seat) => tenthsAfter(replay, position, seat),
  };
}
