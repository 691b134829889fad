// A "day" is a YYYY-MM-DD string in somebody's own calendar. Days compare as strings.

const HOUR_MS = 3_600_000;
const EARLIEST_DAY = '1900-01-01';
const LAST_DAY = '9999-12-31';

export const utcDay = (ms) => new Date(ms).toISOString().slice(0, 10);
const midnightUtc = (day) => Date.parse(`${day}T00:00:00Z`);

export function isDay(text) {
  if (typeof text !== 'string') return false;
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text) || text < EARLIEST_DAY) return false;
  const ms = midnightUtc(text);
  // Engines roll 31 February over into March, so read the day back.
  return !Number.isNaN(ms) && utcDay(ms) === text;
}

export const addDays = (day, count) => utcDay(midnightUtc(day) + count * 24 * HOUR_MS);

/** The day that the wall clock of this device shows at `date`. */
export const localDay = (date) => utcDay(date.getTime() - date.getTimezoneOffset() * 60_000);

/** The day in the furthest-ahead time zone (UTC+14) at the instant `ms`. */
export const latestDayOnEarth = (ms) => utcDay(ms + 14 * HOUR_MS);

/** The last day of a year that starts on `day`. */
export function yearEndFrom(day) {
  const date = new Date(midnightUtc(day));
  date.setUTCFullYear(date.getUTCFullYear() + 1);
  return utcDay(Math.min(date.getTime() - 24 * HOUR_MS, midnightUtc(LAST_DAY)));
}

/** Orders ISO days or instants, latest first. `localeCompare` would load a collation to do it. */
export const compareLatestFirst = (a, b) => Number(a < b) - Number(a > b);
