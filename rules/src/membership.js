import { addDays } from './dates.js';

/** Someone who has left can be named up to the next day, so a result that waited still saves. */
export const couldHavePlayed = ({ active, leftOn }, playedOn) =>
  active || (Boolean(leftOn) && playedOn <= addDays(leftOn, 1));
