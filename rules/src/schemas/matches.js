import * as yup from 'yup';
import { isDay, latestDayOnEarth } from '../dates.js';
import { LIMITS } from '../limits.js';
import { setProblem } from '../sets.js';
import {
  choiceField,
  clientIdField,
  dayField,
  flagField,
  idField,
  listField,
  recordOf,
  wholeNumberField,
} from './fields.js';

const PAIR = { min: 2, max: 2 };
const FOUR_PLAYERS = 'Choose four different players, two for each team.';

const games = wholeNumberField(
  0,
  LIMITS.gamesPerSet,
  `Each set needs both teams’ games, from 0 to ${LIMITS.gamesPerSet}.`,
);
const POINTS = `A match tiebreak needs both teams’ points, from 0 to ${LIMITS.tiebreakPoints}.`;
const tiebreakPoints = listField(wholeNumberField(0, LIMITS.tiebreakPoints, POINTS), PAIR, POINTS);

const setShape = recordOf(
  {
    gamesA: games,
    gamesB: games,
    status: choiceField(['completed', 'unfinished'], 'A set is either completed or unfinished.'),
    matchTiebreak: yup.lazy((value) => (value == null ? yup.mixed().nullable() : tiebreakPoints)),
    index: yup.mixed().nullable(),
  },
  'Each set needs its games and its status.',
);

const set = setShape.test('score', (value, { parent, options, createError }) => {
  // yup runs this before it checks the fields, which report a wrong shape themselves.
  if (!setShape.isValidSync(value, { strict: true })) return true;
  const problem = setProblem(value, options.index === parent.length - 1);
  return !problem || createError({ message: () => problem });
});

const team = listField(idField(FOUR_PLAYERS), PAIR, FOUR_PLAYERS);

/** Needs `{ now }`, in milliseconds, as its context. */
const playedOn = dayField('The date').test(
  'not-future',
  'That date is still to come. Choose the day on which you played.',
  (day, { options }) => !isDay(day) || day <= latestDayOnEarth(options.context.now),
);

/** Why these teams can't play each other, or null. */
export const lineUpProblem = (teamA, teamB) =>
  new Set([...teamA, ...teamB]).size === 4 ? null : FOUR_PLAYERS;

const allowDuplicate = flagField('The allowDuplicate flag is true or false.').optional();

const matchRecord = (fields) =>
  recordOf({
    playedOn,
    teamA: team,
    teamB: team,
    sets: listField(
      set,
      { min: 1, max: LIMITS.setsPerMatch },
      `A match has 1 to ${LIMITS.setsPerMatch} sets.`,
    ),
    seasonId: idField('Choose one of this group’s seasons.').notRequired(),
    tournamentMatchId: idField('Choose one of this group’s tournament rounds.').notRequired(),
    allowDuplicate,
    ...fields,
  }).test('four-players', (match, { createError }) => {
    const isPair = (value) => Array.isArray(value) && value.length === 2;
    if (!isPair(match?.teamA) || !isPair(match.teamB)) return true;
    const problem = lineUpProblem(match.teamA, match.teamB);
    return !problem || createError({ path: 'teamB', message: problem });
  });

export const newMatchInput = matchRecord({
  clientId: clientIdField,
  courtId: idField('Choose one of the day’s courts.').notRequired(),
});

export const matchEditInput = matchRecord({
  version: wholeNumberField(0, Number.MAX_SAFE_INTEGER, 'An edit needs the match’s version.'),
});

export const matchRestoreInput = recordOf({ allowDuplicate }).optional();
