import { isDay } from '../dates.js';
import { LIMITS } from '../limits.js';
import { idField, recordOf, textField } from './fields.js';

// A query string holds only text, so numbers are checked as digits.

export const cursorAt = ({ playedOn, order }) => `${playedOn}_${order}`;

/** The place in the replay order that a cursor names, or null. */
export function readCursor(text) {
  const [, playedOn, order] = /^(.{10})_(\d{1,15})$/.exec(text) ?? [];
  return isDay(playedOn) ? { playedOn, order: Number(order) } : null;
}

export const playerFilter = idField('Choose one of this group’s players.');
export const seasonFilter = idField('Choose one of this group’s seasons.').optional();

export const matchListInput = recordOf({
  playerId: playerFilter.optional(),
  seasonId: seasonFilter,
  cursor: textField(
    'That place in the list is not known. Reload the list.',
    (text) => readCursor(text) !== null,
  ).optional(),
  limit: textField(
    `A page holds 1 to ${LIMITS.matchesPerPage} matches.`,
    (text) => /^[1-9]\d*$/.test(text) && Number(text) <= LIMITS.matchesPerPage,
  ).optional(),
});
