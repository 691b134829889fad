import { isDay } from '../dates.js';
import { LIMITS } from '../limits.js';
import { choiceField, dayField, nameField, recordOf } from './fields.js';

/** Why a season can't have these dates, or null. */
export const seasonDatesProblem = ({ startDate, endDate }) =>
  isDay(startDate) && isDay(endDate) && endDate < startDate
    ? 'A season can’t end before it starts.'
    : null;

const name = nameField('The season’s name', LIMITS.eventName);
const startDate = dayField('The first day');
const endDate = dayField('The last day').test('after-start', (_day, { parent, createError }) => {
  const problem = seasonDatesProblem(parent);
  return !problem || createError({ message: () => problem });
});

export const newSeasonInput = recordOf({ name, startDate, endDate });

export const seasonDatesInput = recordOf({ startDate, endDate });

export const seasonChangeInput = recordOf({
  name: name.optional(),
  startDate: startDate.optional(),
  endDate: endDate.optional(),
  status: choiceField(['open', 'closed'], 'A season is either open or closed.').optional(),
});
