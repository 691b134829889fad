import { fromTenths, plainText, playerLabels, STARTING_TENTHS } from '@doubles/rules';

/** Someone that a match names before the list of players has caught up. */
const newcomer = (id) => ({
  id,
  displayName: 'New player',
  label: 'New player',
  rating: fromTenths(STARTING_TENTHS),
  active: true,
});

/** The group's players, each with a `label` that tells namesakes apart, and look-ups by id. */
export function buildRoster(list) {
  const labels = playerLabels(list);
  const players = list.map((player, order) => ({ ...player, label: labels.get(player.id), order }));
  // A match that is still on this device may name a guest who has since been linked to a member.
  const byId = new Map(
    players.flatMap((player) => [player, ...player.linkedGuests].map(({ id }) => [id, player])),
  );
  const get = (id) => byId.get(id) ?? newcomer(id);
  return { players, get, teamName: (ids) => ids.map((id) => get(id).label).join(' & ') };
}

export const byLabel = (a, b) => a.label.localeCompare(b.label);

export const byRecentPlay = (a, b) =>
  (b.lastPlayedOn ?? '').localeCompare(a.lastPlayedOn ?? '') || a.order - b.order;

export function searchPlayers(players, text) {
  const wanted = plainText(text);
  return players.filter((player) => plainText(player.label).includes(wanted));
}
