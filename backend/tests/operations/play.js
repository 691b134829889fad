import { setTimeout as pause } from 'node:timers/promises';
import { newMatch } from '../../../scripts/lib/players.js';
import { until } from './processes.js';

/** Has all four players save matches without a break, noting which were acknowledged. */
export function keepSaving({ players, group }) {
  const acknowledged = [];
  const failures = [];
  let playing = true;
  const loops = players.map(async (player, turn) => {
    const lineUp = [...players.slice(turn), ...players.slice(0, turn)];
    while (playing) {
      const match = newMatch(lineUp);
      // A server that has gone gives no status at all.
      const { status } = await player.attempt.post(`${group}/matches`, match).catch(() => ({}));
      if (status === 201) {
        acknowledged.push(match.clientId);
      } else {
        failures.push({ match, status });
        await pause(50);
      }
    }
  });
  return {
    acknowledged,
    failures,
    afterMore(count) {
      const target = acknowledged.length + count;
      return until(() => acknowledged.length >= target);
    },
    stop() {
      playing = false;
      return Promise.all(loops);
    },
  };
}

/** Newest first. */
export async function allMatches(player, group) {
  const matches = [];
  let query = '';
  for (;;) {
    const { items, nextCursor } = await player.get(`${group}/matches?limit=200${query}`);
    matches.push(...items);
    if (!nextCursor) return matches;
    query = `&cursor=${encodeURIComponent(nextCursor)}`;
  }
}

export const storedClientIds = async (player, group) =>
  (await allMatches(player, group)).map(({ clientId }) => clientId).sort();
