import { fromTenths, nameSearch, playerLabels, STARTING_TENTHS } from '@doubles/rules';

/** Someone that a match names before the list of players has caught up. */
const newcomer = (id) => ({
  id,
  displayName: 'New player',
  label: 'New player',
  rating: fromTenths(STARTING_TENTHS),
  active: true,
});

// Isolated, or a right-to-left name would turn a score beside it round, from 6–3 to 3–6.
const isolated = (name) =>
  /[\u0590-\u08ff\ufb1d-\ufefc]/.test(name) ? `\u2068${name}\u2069` : name;

/** The group's players, each with a `label` that tells namesakes apart, and look-ups by id. */
export function buildRoster(list) {
  const labels = playerLabels(list);
  const players = list.map((player, order) => ({
    ...player,
    label: isolated(labels.get(player.id)),
    order,
  }));
  // A match that is still on this device may name a guest who has since been linked to a member.
  const byId = new Map(
    players.flatMap((player) => [player, ...player.linkedGuests].map(({ id }) => [id, player])),
  );
  const get = (id) => byId.get(id) ?? newcomer(id);
  // Decided for the whole group, so that its cards all have one shape.
  const hasLongNames = players.some(({ active, label }) => active && label.length > 9);
  return {
    players,
    get,
    hasLongNames,
    teamName: (ids) => ids.map((id) => get(id).label).join(' & '),
  };
}

export const byLabel = (a, b) => a.label.localeCompare(b.label);

export const byRecentPlay = (a, b) =>
  (b.lastPlayedOn ?? '').localeCompare(a.lastPlayedOn ?? '') || a.order - b.order;

export function searchPlayers(players, text) {
  const isWanted = nameSearch(text);
  return players.filter((player) => isWanted(player.label));
}

export const firstName = ({ displayName }) => displayName.split(' ')[0];
