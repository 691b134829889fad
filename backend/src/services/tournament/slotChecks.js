import { isBetween, sideOf, winnerOfTally } from '@doubles/rules';
import { conflict, invalid } from '../../utils/HttpError.js';
import { decidingResult, drawOf, isDecided, resultsInSlot } from './bracket.js';

export function tournamentWithSlot(scorebook, slotId) {
  const tournament = scorebook.tournaments.find(({ slotIds }) => slotIds.includes(slotId));
  if (!tournament) {
    throw invalid('tournamentMatchId', 'Choose one of this group’s tournament rounds.');
  }
  return tournament;
}

function checkTeams(result, slot, teams) {
  if (slot.teamIndexA === null || slot.teamIndexB === null) {
    throw conflict(
      'ROUND_NOT_READY',
      'That tournament round doesn’t have two teams. Record the earlier rounds first.',
    );
  }
  if (!isBetween(result, teams[slot.teamIndexA], teams[slot.teamIndexB])) {
    throw invalid(
      'teamA',
      'These aren’t the two teams of that tournament round. Check the players.',
    );
  }
}

const hasWon = (result, playerId) =>
  Boolean(result) && sideOf(result, playerId) === winnerOfTally(result.tally);

/**
 * Refuses a change that would break a bracket. `before` and `after` are the match's results on
 * either side of the change, or null where it is not live.
 */
export function checkSlotChange(scorebook, before, after) {
  const { id: slotId } = (before ?? after).slot;
  const { teams, slots } = drawOf(scorebook, tournamentWithSlot(scorebook, slotId));
  const slot = slots.find(({ id }) => id === slotId);
  if (after) checkTeams(after, slot, teams);

  const decider = decidingResult(scorebook, slotId);
  if (!decider) return;
  if (decider.order !== before?.order) {
    // An earlier attempt with no winner can still be corrected or deleted.
    if (!after || (before && !isDecided(after))) return;
    throw conflict(
      'ROUND_TAKEN',
      'That tournament round already has a result. Correct that match, or save this one outside the tournament.',
    );
  }
  const sameWinner = hasWon(after, teams[slot.winnerTeamIndex][0]);
  if (!sameWinner && resultsInSlot(scorebook, slot.nextId).length > 0) {
    throw conflict(
      'NEXT_ROUND_PLAYED',
      'The winners have already played the next round. Delete that match first.',
    );
  }
}
