import { explainResult, fromTenths, toTenths } from './elo.js';
import { addToRecord, emptyRecord, isPlayed } from './records.js';
import { playersOf, positionOf } from './replay.js';
import { tallySets, winnerOfTally } from './sets.js';

// A day is folded from "rated results": results in order of play, each with its `changes`.

/** The rated results of one `day`, out of a group's sorted results and their `fold`. */
export function ratedResultsOn(results, fold, day) {
  const start = positionOf(results, { playedOn: day, order: 0 });
  const end = positionOf(results, { playedOn: day, order: Infinity });
  return results
    .slice(start, end)
    .map((result, index) => ({ ...result, changes: fold.changesAt(start + index) }));
}

/** The rated result of a match as the API gives it. */
export function ratedResultOf({ teamA: [a1, a2], teamB: [b1, b2], sets, ratingChanges }) {
  return { a1, a2, b1, b2, tally: tallySets(sets), changes: ratingChanges };
}

function playersOn(rated) {
  const players = new Map();
  const playerIn = (id) =>
    players.get(id) ?? players.set(id, { record: emptyRecord(), matchCount: 0, tenths: 0 }).get(id);
  for (const result of rated) {
    playersOf(result).forEach((id, seat) => {
      const player = playerIn(id);
      player.matchCount += 1;
      if (isPlayed(result)) addToRecord(player.record, result.tally, seat < 2 ? 'A' : 'B');
    });
    for (const { userId, before, after } of result.changes) {
      playerIn(userId).tenths += toTenths(after) - toTenths(before);
    }
  }
  return [...players]
    .map(([playerId, { record, matchCount, tenths }]) => ({
      playerId,
      matchCount,
      played: record.played,
      won: record.won,
      lost: record.lost,
      change: fromTenths(tenths),
    }))
    .sort((first, second) => second.change - first.change || second.won - first.won);
}

/** The first of the least likely wins, if any winners were given less than an even chance. */
function upsetIn(rated) {
  let upset = null;
  rated.forEach(({ tally, changes }, index) => {
    const winner = winnerOfTally(tally);
    if (winner === 'none') return;
    const before = changes.map((change) => change.before);
    const [teamA, teamB] = [before.slice(0, 2), before.slice(2)];
    const { percent } = winner === 'A' ? explainResult(teamA, teamB) : explainResult(teamB, teamA);
    if (percent < (upset?.percent ?? 50)) upset = { index, percent };
  });
  return upset;
}

/**
 * A day's figures: its `players`, biggest gain first; `climberIds`, who share that gain; and the
 * `upset`, as its `index` in `rated` and the winners' chance in `percent`.
 */
export function dayOf(rated) {
  const players = playersOn(rated);
  const climberIds = players
    .filter(({ change }) => change > 0 && change === players[0].change)
    .map(({ playerId }) => playerId);
  return { matchCount: rated.length, players, climberIds, upset: upsetIn(rated) };
}
