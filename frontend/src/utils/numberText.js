import { signedText } from '@doubles/rules';

/** "1 match" or "3 matches". */
export const countText = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const matchesText = (count) => countText(count, 'match', 'matches');

export const recordText = ({ won, lost }) => `${won}–${lost}`;

/** "1st", "12th" or "23rd". */
export function rankText(rank) {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return rank + ((!isTeen && ['th', 'st', 'nd', 'rd'][rank % 10]) || 'th');
}

/** A formatter for a column of ratings: all have a decimal if any does, so the digits line up. */
export function ratingColumn(ratings) {
  const decimals = ratings.every(Number.isInteger) ? 0 : 1;
  return (rating) => rating.toFixed(decimals);
}

/** The same for a column of rating changes, which have signs. */
export function changeColumn(changes) {
  const format = ratingColumn(changes);
  return (change) => signedText(change).replace(/[\d.]+/, format(Math.abs(change)));
}

/** "a", "a and b" or "a, b and c". */
export const listText = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : (items[0] ?? '');

/** The colour of a rating change. */
export function changeTone(change) {
  if (change === 0) return 'muted';
  return change > 0 ? 'gain' : 'loss';
}
