import { FORMER_PLAYER, playerLabels } from '@doubles/rules';
import { memoize } from '../../utils/memoize.js';

// A stored message holds a player as a mention of their id, so that a deleted name goes from it too.

const MENTION = /<@(\w+)>/g;

export const labelsOf = memoize((roster) => playerLabels(roster.players));

export const mention = (playerId) => `<@${playerId}>`;

export const firstMentioned = (text) => [...text.matchAll(MENTION)][0]?.[1];

/** Turns mentions into today's names: all of them, or those of `onlyId`. */
export const withNames = (text, roster, onlyId) =>
  text.replace(MENTION, (whole, id) =>
    onlyId && id !== onlyId ? whole : (labelsOf(roster).get(roster.resolve(id)) ?? FORMER_PLAYER),
  );

/** Turns the name of a player who was picked from a list into a mention. */
export function withMention(text, roster, playerId) {
  const names = [labelsOf(roster).get(playerId), roster.find(playerId).displayName];
  const anyName = names.map((name) => name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')).join('|');
  const lastUse = new RegExp(`^(.*)(?<![\\p{L}\\p{N}])(?:${anyName})(?![\\p{L}\\p{N}])`, 'su');
  return text.replace(lastUse, `$1${mention(playerId)}`);
}
