import { SEASON_CLOSED_TEXT } from './seasons.js';

/**
 * Why this person may not edit, delete or restore a match, as `{ code, message }`, or null.
 * `inClosedSeason` says whether a closed season counts it.
 */
export function correctionRefusal({ recordedBy, inClosedSeason }, { userId, role }) {
  if (role === 'admin') return null;
  if (inClosedSeason && recordedBy === userId) {
    return { code: 'SEASON_CLOSED', message: SEASON_CLOSED_TEXT };
  }
  if (recordedBy === userId) return null;
  return {
    code: 'NOT_ALLOWED',
    message: 'Only an admin or whoever recorded this match can change it. Ask one of them.',
  };
}
