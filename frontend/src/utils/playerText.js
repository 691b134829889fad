import { nameKey, ratingText } from '@doubles/rules';
import { matchesText } from './numberText';

/** "Guest · 12 matches · 1532.4": enough to tell one Sam from another. */
export const playerSummary = ({ guest, active, matchCount, rating }) =>
  [
    guest ? 'Guest' : 'Member',
    matchCount > 0 ? `${matchesText(matchCount)} · ${ratingText(rating)}` : 'No matches',
    !active && 'No longer playing',
  ]
    .filter(Boolean)
    .join(' · ');

/**
 * What to call a guest and the player that they are linked to, in one sentence. Namesakes' numbers
 * go with the link, so they are told apart in words.
 */
export function linkNames(guest, player) {
  const [from, to] = [guest.displayName, player.displayName];
  if (nameKey(from) !== nameKey(to)) return [from, to];
  return player.guest
    ? [`this ${from}`, `the other ${to}`]
    : [`the guest ${from}`, `the member ${to}`];
}

/** "3 matches will move to Sam, and ratings will be worked out again." */
export const willMoveText = (matchCount, to) =>
  matchCount > 0
    ? `${matchesText(matchCount)} will move to ${to}, and ratings will be worked out again.`
    : 'There are no matches to move yet.';

export const movedText = (matchCount, to) =>
  matchCount > 0
    ? `${matchesText(matchCount)} moved to ${to}.`
    : `Linked. ${to} is listed once now.`;
