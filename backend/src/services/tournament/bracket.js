import { bracketOf, playerLabels, winnerOfTally } from '@doubles/rules';
import { notFound } from '../../utils/HttpError.js';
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

/** The match that stands for a slot: the one with a winner, or else the latest part score. */
export const matchIdInSlot = (scorebook, slotId) =>
  (decidingResult(scorebook, slotId) ?? resultsInSlot(scorebook, slotId).at(-1))?.slot.matchId ??
  null;

export function tournamentIn(scorebook, tournamentId) {
  const tournament = scorebook.tournaments.find(({ id }) => id === tournamentId);
  if (!tournament) throw notFound();
  return tournament;
}

/** A function from a player's id to their name as the app shows it. */
export function labelsIn({ roster }) {
  const labels = playerLabels(roster.players);
  return (id) => labels.get(id);
}

/** A tournament's teams, with guests' links resolved, and its slots as the matches leave them. */
export function drawOf(scorebook, tournament) {
  const teams = tournament.teams.map((team) => team.map(scorebook.roster.resolve));
  const slots = bracketOf({ ...tournament, teams }, (slotId) => decidingResult(scorebook, slotId));
  return { teams, slots };
}
