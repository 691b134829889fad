import { roundName } from '@doubles/rules';

const slotTeams = ({ teams }, slot) => ({
  teamA: teams[slot.teamIndexA],
  teamB: teams[slot.teamIndexB],
});

/** A slot with what it takes to show it away from its bracket. */
const roundOf = (tournament, slot) => ({
  // A list that the last release cached has neither.
  awardedTo: null,
  partMatchId: null,
  ...slot,
  ...slotTeams(tournament, slot),
  tournament,
  name: `${tournament.name}: ${roundName(tournament.matches, slot.round)}`,
});

/** The rounds of these tournaments that have both their teams. */
export const roundsOf = (tournaments) =>
  tournaments.flatMap((tournament) =>
    tournament.matches
      .map((slot) => roundOf(tournament, slot))
      .filter(({ teamA, teamB }) => teamA && teamB),
  );

/** "Ann & Bo go through.", or after a final "Champions: Ann & Bo". */
export function throughText({ id, tournament }, teamIndex, { teamName }) {
  const pair = teamName(tournament.teams[teamIndex]);
  return id === tournament.matches.at(-1).id ? `Champions: ${pair}` : `${pair} go through.`;
}
