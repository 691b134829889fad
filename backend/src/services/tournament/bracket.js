import { bracketOf, winnerOfTally } from '@doubles/rules';
import { oncePer } from '../../utils/oncePer.js';

export const isDecided = (result) => winnerOfTally(result.tally) !== 'none';

const resultsBySlot = oncePer((results) => {
  const bySlot = new Map();
  for (const result of results) {
    if (result.slot) bySlot.set(result.slot.id, [...(bySlot.get(result.slot.id) ?? []), result]);
  }
  return bySlot;
});

/** The live matches recorded for a slot: at most one with a winner, and any without. */
export const resultsInSlot = (book, slotId) => resultsBySlot(book.results).get(slotId) ?? [];

export const decidingResult = (book, slotId) => resultsInSlot(book, slotId).find(isDecided);

/** A tournament's teams, with guests' links resolved, and its slots as the matches leave them. */
export function drawOf(book, tournament) {
  const teams = tournament.teams.map((team) => team.map(book.roster.resolve));
  const slots = bracketOf({ ...tournament, teams }, (slotId) => decidingResult(book, slotId));
  return { teams, slots };
}
