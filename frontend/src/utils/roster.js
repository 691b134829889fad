import {
  fromTenths,
  nameKey,
  nameSearch,
  nearNameFinder,
  playerLabels,
  STARTING_TENTHS,
} from '@doubles/rules';

const NEWCOMER = { rating: fromTenths(STARTING_TENTHS), active: true, linkedGuests: [] };

/** Someone that a match names before the list of players has caught up. */
const unknownPlayer = (id) => ({ ...NEWCOMER, id, displayName: 'New player', label: 'New player' });

const pendingPlayer = ({ id, displayName }) => ({
  ...NEWCOMER,
  id,
  displayName,
  guest: true,
  pending: true,
  matchCount: 0,
});

// Isolated, or a right-to-left name would turn a score beside it round, from 6–3 to 3–6.
const isolated = (name) =>
  /[\u0590-\u08ff\ufb1d-\ufefc]/.test(name) ? `\u2068${name}\u2069` : name;

/** A member who claims a guest of their own name keeps that name, and gets no number. */
function withLabels(list) {
  const claimants = new Map(list.map((player) => [player.claimedGuestId, player]));
  const isClaimedByNamesake = ({ id, displayName }) =>
    claimants.has(id) && nameKey(claimants.get(id).displayName) === nameKey(displayName);
  const labels = playerLabels(
    list.map((player) =>
      isClaimedByNamesake(player)
        ? { ...player, displayName: `${player.displayName} (guest)` }
        : player,
    ),
  );
  return list.map((player, order) => ({
    ...player,
    label: isolated(labels.get(player.id)),
    order,
  }));
}

/** While a claim waits, its two halves are offered as one: the member, who knows both names. */
function offerOnce(players, claims) {
  const guests = new Map(claims.map(({ member, guest }) => [member.id, guest]));
  const memberIds = new Map(claims.map(({ member, guest }) => [guest.id, member.id]));
  const asOne = (member, guest) => ({
    ...member,
    lastPlayedOn: member.lastPlayedOn ?? guest.lastPlayedOn,
    linkedGuests: [...member.linkedGuests, guest],
  });
  const offered = players
    .filter(({ id }) => !memberIds.has(id))
    .map((player) => (guests.has(player.id) ? asOne(player, guests.get(player.id)) : player));
  return { offered, memberIds };
}

/**
 * The group's players, each with a `label` that tells namesakes apart, and look-ups by id.
 * `pendingGuests` are those added on this device, with a `savedId` once the server has them.
 */
export function buildRoster(list, pendingGuests = []) {
  const everyone = withLabels([
    ...list,
    ...pendingGuests.filter(({ savedId }) => !savedId).map(pendingPlayer),
  ]);
  const players = everyone.slice(0, list.length);
  // A match that is still on this device may name a guest who has since been linked, or saved.
  const byId = new Map(
    everyone.flatMap((player) => [player, ...player.linkedGuests].map(({ id }) => [id, player])),
  );
  for (const { id, savedId, displayName } of pendingGuests.filter((guest) => guest.savedId)) {
    const awaited = { ...pendingPlayer({ id, displayName }), label: isolated(displayName) };
    const player = byId.get(savedId) ?? awaited;
    byId.set(id, player).set(savedId, player);
  }
  const find = (id) => byId.get(id);
  const get = (id) => find(id) ?? unknownPlayer(id);

  const claims = players
    .map((member) => ({ member, guest: find(member.claimedGuestId) }))
    .filter(({ guest }) => guest);
  const { offered, memberIds } = offerOnce(everyone, claims);

  return {
    players,
    /** Each `{ member, guest }` that waits for an admin. */
    claims,
    /** Those to choose from for a match, and the id among them that any id stands for. */
    offered,
    offeredId: (id) => memberIds.get(get(id).id) ?? get(id).id,
    /** `find` gives nothing for an unknown id, where `get` gives a stand-in. */
    find,
    get,
    // Decided for the whole group, so that its cards all have one shape.
    hasLongNames: everyone.some(({ active, label }) => active && label.length > 9),
    teamName: (ids) => ids.map((id) => get(id).label).join(' & '),
  };
}

// Made on first use, because it is slow to make and the first screen sorts no names.
let alphabet;

export const byLabel = (a, b) =>
  (alphabet ??= new Intl.Collator(undefined, { numeric: true })).compare(a.label, b.label);

/** Those whose names are near `name`, closest first, and then the rest alphabetically. */
export const closestFirst = (players, name) => [
  ...new Set([...nearNameFinder(players)(name), ...[...players].sort(byLabel)]),
];

export const byRecentPlay = (a, b) =>
  (b.lastPlayedOn ?? '').localeCompare(a.lastPlayedOn ?? '') || a.order - b.order;

/** Finds players by their own names, and by those that they had as guests. */
export function searchPlayers(players, text) {
  if (text === '') return players;
  const isWanted = nameSearch(text);
  return players.filter(
    ({ label, linkedGuests }) =>
      isWanted(label) || linkedGuests.some(({ displayName }) => isWanted(displayName)),
  );
}

export const firstName = ({ displayName }) => displayName.split(' ')[0];
