import { isBetween, roundName, sideOf, winnerByScore } from '@doubles/rules';
import { conflict, invalid } from '../../utils/HttpError.js';
import { resultOf } from '../scorebook/results.js';
import { decidingResult, drawOf, isDecided, labelsIn, matchIdInSlot } from './bracket.js';

export function tournamentWithSlot(scorebook, slotId) {
  const tournament = scorebook.tournaments.find(({ slotIds }) => slotIds.includes(slotId));
  if (!tournament) {
    throw invalid('tournamentMatchId', 'Choose one of this group’s tournament rounds.');
  }
  return tournament;
}

/** The ids under which players were entered in a slot's tournament. None for a null `slotId`. */
export const entrantIds = (scorebook, slotId) =>
  slotId ? tournamentWithSlot(scorebook, slotId).teams.flat() : [];

/** A slot with the draw around it: `{ tournament, teams, slots, slot }`. */
export function drawAround(scorebook, slotId) {
  const tournament = tournamentWithSlot(scorebook, slotId);
  const { teams, slots } = drawOf(scorebook, tournament);
  return { tournament, teams, slots, slot: slots.find(({ id }) => id === slotId) };
}

const teamsIn = (teams, slot) =>
  [slot.teamIndexA, slot.teamIndexB].filter((index) => index !== null).map((index) => teams[index]);

export function checkReady({ teams, slot }) {
  if (teamsIn(teams, slot).length < 2) {
    throw conflict(
      'ROUND_NOT_READY',
      'That tournament round doesn’t have two teams. Record the earlier rounds first.',
    );
  }
}

/** Refuses to give a slot another winner, or none, while the next round rests on its present one. */
export function checkNewWinner(scorebook, { tournament, teams, slots, slot }, winnerTeamIndex) {
  const next = slots.find(({ id }) => id === slot.nextId);
  if (!next || winnerTeamIndex === slot.winnerTeamIndex) return;
  const matchId = matchIdInSlot(scorebook, next.id);
  if (!matchId && next.awardedTo === null) return;

  const labelOf = labelsIn(scorebook);
  const pairs = teamsIn(teams, next).map((team) => team.map(labelOf).join(' & '));
  const later = `${roundName(slots, next.round)}, ${pairs.join(' v ')}`;
  const remedy = matchId
    ? 'Keep that one as an ordinary match, or delete it, and then try again.'
    : 'Undo its walkover, and then try again.';
  throw conflict('NEXT_ROUND_PLAYED', `A later round rests on this result: ${later}. ${remedy}`, {
    tournamentId: tournament.id,
    slotId: next.id,
    matchId,
  });
}

function checkSlot(scorebook, slotId, before, after) {
  const draw = drawAround(scorebook, slotId);
  const { teams, slot } = draw;
  if (after) {
    checkReady(draw);
    if (!isBetween(after, ...teamsIn(teams, slot))) {
      throw invalid(
        'teamA',
        'These aren’t the two teams of that tournament round. Check the players.',
      );
    }
  }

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
  checkNewWinner(scorebook, draw, slot.awardedTo ?? winnerByScore(teams, slot, after));
}

/**
 * Refuses a change that would break a bracket. `before` and `after` are the match's results on
 * either side of the change, or null where it is not live. It may join a slot, leave one, or both.
 */
export function checkSlotChange(scorebook, before, after) {
  const [from, to] = [before?.slot?.id, after?.slot?.id];
  if (from) checkSlot(scorebook, from, before, to === from ? after : null);
  if (to && to !== from) checkSlot(scorebook, to, null, after);
}

/** The slot that a deleted match goes back to: none, if another pair has come through to it. */
export function slotOnRestore(scorebook, match) {
  if (!match.tournamentMatchId) return null;
  const { teams, slot } = drawAround(scorebook, match.tournamentMatchId);
  const result = resultOf(match, scorebook.roster);
  const hasPlayed = (team) => team.every((id) => sideOf(result, id));
  return teamsIn(teams, slot).every(hasPlayed) ? slot.id : null;
}
