const LAST_ROUNDS = ['Final', 'Semi-final', 'Quarter-final'];

/** "Final", "Semi-final", "Quarter-final" or "Round 1". */
export function roundText(tournament, round) {
  const finalRound = Math.max(...tournament.matches.map((slot) => slot.round));
  return LAST_ROUNDS[finalRound - round] ?? `Round ${round}`;
}

export const slotTeams = ({ teams }, slot) => ({
  teamA: teams[slot.teamIndexA],
  teamB: teams[slot.teamIndexB],
});
