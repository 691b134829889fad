import { LIMITS } from '../limits.js';
import { idField, listField, nameField, recordOf } from './fields.js';

const { min, max } = LIMITS.tournamentTeams;
const TWO_PLAYERS = 'Choose two players for each team.';

/** Why these pairs can't enter one tournament, or null. */
export function pairsProblem(teams) {
  const playerIds = teams.flat().filter(Boolean);
  return new Set(playerIds).size === playerIds.length
    ? null
    : 'A player can be in only one team, and only once.';
}

const pair = listField(idField(TWO_PLAYERS), { min: 2, max: 2 }, TWO_PLAYERS);

export const newTournamentInput = recordOf({
  name: nameField('The tournament’s name', LIMITS.eventName),
  teams: listField(pair, { min, max }, `A tournament has ${min} to ${max} teams.`, (list) =>
    list.test('one-team-each', (teams, { createError }) => {
      const problem = pairsProblem(teams);
      return !problem || createError({ message: () => problem });
    }),
  ),
});
