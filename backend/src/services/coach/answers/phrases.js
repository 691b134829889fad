import { ratingText, winPercentOf } from '@doubles/rules';
import { mention } from '../mentions.js';

// An answer takes `{ subject, other?, results, covers, scorebook }` and gives `{ lines }`. A subject
// is a player's profile over those results, with the words that speak of them.

export const ENOUGH_MATCHES = 3;

const YOU = { name: 'you', Name: 'You', Whose: 'Your', is: 'are', has: 'have' };

export function wordsFor(playerId, userId) {
  if (playerId === userId) return YOU;
  const name = mention(playerId);
  return { name, Name: name, Whose: `${name}’s`, is: 'is', has: 'has' };
}

const dayFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export const dayText = (day) => dayFormat.format(new Date(day));
export const matchCount = (count) => `${count} ${count === 1 ? 'match' : 'matches'}`;
export const wonAndLost = ({ won, lost }) => `won ${won} and lost ${lost}`;

export const withWinRate = (record) =>
  wonAndLost(record) +
  (winPercentOf(record) === null ? '' : `, a win rate of ${winPercentOf(record)}%`);

export const setsAndGamesLine = ({ setsWon, setsLost, gamesWon, gamesLost }) =>
  `Sets: ${wonAndLost({ won: setsWon, lost: setsLost })}. Games: ${wonAndLost({ won: gamesWon, lost: gamesLost })}.`;

export function standingLine({ Name, is, has, rating, stats }) {
  const rated = `${Name} ${is} rated ${ratingText(rating)}`;
  if (stats.played === 0) return `${rated} and ${has} not played yet.`;
  return `${rated}, and in ${matchCount(stats.played)} ${has} ${withWinRate(stats)}.`;
}

export const tooFewLine = ({ Name, has, stats }, what) =>
  `${Name} ${has} played ${matchCount(stats.played)} here, which is too few to tell ${what}. Ask again after ${ENOUGH_MATCHES}.`;
