import { pairAverage } from './elo.js';
import { sideOf } from './replay.js';
import { winnerOfTally } from './sets.js';

const drawSize = (teamCount) => 2 ** Math.ceil(Math.log2(teamCount));

/** The slots of a whole bracket, byes included. */
export const slotCount = (teamCount) => drawSize(teamCount) - 1;

/** Team indexes from the top seed down. Teams that are level keep their order. */
export function seedTeams(teams, ratingOf) {
  const averages = teams.map((team) => pairAverage(team.map(ratingOf)));
  return teams.map((_, index) => index).sort((first, second) => averages[second] - averages[first]);
}

/** Seeds from the top of the draw to the bottom, so that the best meet as late as possible. */
const drawOrder = (size) =>
  size === 1 ? [0] : drawOrder(size / 2).flatMap((seed) => [seed, size - 1 - seed]);

function winningPlayer(result) {
  return winnerOfTally(result.tally) === 'A' ? result.a1 : result.b1;
}

/**
 * Plays a draw forward. `decidingResult(slotId)` gives the result that won a slot, if one has.
 * Slots come round by round, and `nextId` names the one that the winner goes on to.
 */
export function bracketOf({ teams, seeding, slotIds }, decidingResult) {
  const size = drawSize(teams.length);
  // Each slot takes the next two entrants and adds its winner, or null, to the end.
  const entrants = drawOrder(size).map((seed) => seeding[seed] ?? null);
  return slotIds.map((id, index) => {
    const roundsLeft = Math.floor(Math.log2(size - 1 - index));
    const round = Math.log2(size) - roundsLeft;
    const [teamIndexA, teamIndexB] = entrants.slice(index * 2, index * 2 + 2);
    const bye = round === 1 && teamIndexB === null;
    const ready = teamIndexA !== null && teamIndexB !== null;
    const result = ready ? decidingResult(id) : undefined;
    let winnerTeamIndex = bye ? teamIndexA : null;
    if (result) {
      winnerTeamIndex = teams[teamIndexA].includes(winningPlayer(result)) ? teamIndexA : teamIndexB;
    }
    entrants.push(winnerTeamIndex);
    return {
      id,
      round,
      slot: index - (size - 2 ** (roundsLeft + 1)),
      teamIndexA,
      teamIndexB,
      winnerTeamIndex,
      bye,
      open: ready && !result,
      nextId: slotIds[(size + index) >> 1] ?? null,
    };
  });
}

/** Whether a result was played between these two pairs, on whichever sides. */
export function isBetween(result, firstPair, secondPair) {
  const sides = [...firstPair, ...secondPair].map((playerId) => sideOf(result, playerId)).join('');
  return sides === 'AABB' || sides === 'BBAA';
}
