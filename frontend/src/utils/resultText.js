import { scoreText, tallySets } from '@doubles/rules';

/** A match's teams as `{ winners, losers }`. Only for one that has a winner. */
export const sidesOf = ({ winner, teamA, teamB }) =>
  winner === 'A' ? { winners: teamA, losers: teamB } : { winners: teamB, losers: teamA };

export const noWinnerText = (sets) =>
  tallySets(sets).setsA === 0
    ? 'No completed set, so no rating moves.'
    : 'The sets are level, so no rating moves.';

/** "Ann & Bo beat Cy & Di 6–3, 6–4" */
export function matchSentence(match, { teamName }) {
  if (match.winner === 'none')
    return `${teamName(match.teamA)} v ${teamName(match.teamB)} ${scoreText(match.sets)}`;
  const { winners, losers } = sidesOf(match);
  return `${teamName(winners)} beat ${teamName(losers)} ${scoreText(match.sets, match.winner)}`;
}
