import { bracketOf, winnerOfTally } from '@doubles/rules';
import { memoize } from '../../utils/memoize.js';

export const isDecided = (result) => winnerOfTally(result.tally) !== 'none';

const resultsBySlot = memoize((results) => {
  const bySlot = new Map();
  for (const result of results) {
    if (result.slot) bySlot.set(result.slot.id, [...(bySlot.get(result.slot.id) ?? []), result]);
  }
  return bySlot;
});

/** The live matches recorded for a slot: at most one with a winner, and any without. */
export const resultsInSlot = (scorebook, slotId) =>
  resultsBySlot(scorebook.results).get(slotId) ?? [];

export const decidingResult = (scorebook, slotId) =>
  resultsInSlot(scorebook, slotId).find(isDecided);

/** A tournament's teams, with guests' links resolved, and its slots as the matches leave them. */
export function drawOf(scorebook, tournament) {
  const teams = tournament.teams.map((team) => team.map(scorebook.roster.resolve));
  const slots = bracketOf({ ...tournament, teams }, (slotId) => decidingResult(scorebook, slotId));
  return { teams, slots };
}
