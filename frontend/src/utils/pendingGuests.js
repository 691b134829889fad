// A guest who is added on this device is known by their item's `clientId` until the server has them.

/** The items of the guests whom a match's entry names by a temporary id. */
export const guestItemsIn = ({ teamA, teamB }, items) =>
  items.filter(({ kind, clientId }) => kind === 'guest' && [...teamA, ...teamB].includes(clientId));

/** The guests who must reach the server before this item can. */
export const guestsAwaitedBy = (item, items) =>
  item.kind === 'match' && !item.discarded
    ? guestItemsIn(item.entry, items).filter((guest) => !guest.deliveredAt)
    : [];

/** The entry with the server's id for each guest who has one by now. */
export function withSavedGuests(entry, items) {
  const guests = guestItemsIn(entry, items);
  const savedId = (id) => guests.find(({ clientId }) => clientId === id)?.savedId ?? id;
  return { ...entry, teamA: entry.teamA.map(savedId), teamB: entry.teamB.map(savedId) };
}
