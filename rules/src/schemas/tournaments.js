import { LIMITS } from '../limits.js';
import {
  clientIdField,
  idField,
  listField,
  nameField,
  recordOf,
  wholeNumberField,
} from './fields.js';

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

const entries = {
  name: nameField('The tournament’s name', LIMITS.eventName),
  teams: listField(pair, { min, max }, `A tournament has ${min} to ${max} teams.`, (list) =>
    list.test('one-team-each', (teams, { createError }) => {
      const problem = pairsProblem(teams);
      return !problem || createError({ message: () => problem });
    }),
  ),
};

export const tournamentInput = recordOf(entries);

export const newTournamentInput = recordOf({ ...entries, clientId: clientIdField.optional() });

const ONE_OF_TWO = 'Choose one of that round’s two teams.';

export const awardInput = recordOf({
  awardedTo: wholeNumberField(0, max - 1, ONE_OF_TWO).nullable(),
});

/** Why a slot can't be awarded to this team index, or null. */
export const awardProblem = ({ teamIndexA, teamIndexB }, awardedTo) =>
  [teamIndexA, teamIndexB, null].includes(awardedTo) ? null : ONE_OF_TWO;
