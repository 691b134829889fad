import * as yup from 'yup';
import {
  choiceField,
  clientIdField,
  dayField,
  flagField,
  listField,
  recordOf,
  textField,
  wholeNumberField,
} from '../schemas/fields.js';
import { LIMITS } from '../limits.js';
import { IMPORT_LIMITS } from './files.js';

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const optional = (makeField) =>
  yup.lazy((value) => (value == null ? yup.mixed().nullable() : makeField(value)));

const COLUMN = `A column is a number from 0 to ${IMPORT_LIMITS.columns - 1}.`;
const columnList = (min, max, message) =>
  listField(wholeNumberField(0, IMPORT_LIMITS.columns - 1, COLUMN), { min, max }, message);
const teamColumns = columnList(1, 2, 'Choose one or two columns for each team.');

export const importColumnsInput = recordOf({
  date: optional(() => columnList(0, 1, 'Choose one column for the date, or none.')),
  teamA: teamColumns,
  teamB: teamColumns,
  score: columnList(
    1,
    2 * (LIMITS.setsPerMatch + 1),
    'Choose one column for the whole score, or the columns of each set.',
  ),
}).test('once-each', 'A column can hold only one thing.', (columns) => {
  const chosen = Object.values(columns ?? {}).flatMap((list) => list ?? []);
  return new Set(chosen).size === chosen.length;
});

/** An object whose keys are the user's own text, which yup would read as paths. */
const lookUp = (message, isValid) =>
  optional(() =>
    yup
      .mixed()
      .test('entries', message, (value) => isRecord(value) && Object.values(value).every(isValid)),
  );

const SHEETS = 'Choose at least one sheet to read.';

export const importOptionsInput = recordOf({
  clientId: clientIdField.notRequired(),
  dryRun: flagField('The dryRun flag is true or false.').notRequired(),
  skipProblems: flagField('The skipProblems flag is true or false.').notRequired(),
  dateOrder: choiceField(['dmy', 'mdy'], 'The order of dates is “dmy” or “mdy”.').notRequired(),
  playedOn: dayField('The date').notRequired(),
  sheets: optional(() => listField(textField(SHEETS), { min: 1, max: 1000 }, SHEETS)),
  columns: optional(() => importColumnsInput),
  sheetColumns: lookUp('Each sheet needs columns for both teams and the score.', (columns) =>
    importColumnsInput.isValidSync(columns, { strict: true }),
  ),
  players: lookUp(
    'Each name stands for a player’s id, another name in the file, or null for a new guest.',
    (choice) => choice === null || typeof choice === 'string',
  ),
});

export const exportInput = recordOf({
  format: choiceField(['csv', 'xlsx'], 'The format is “csv” or “xlsx”.'),
});
