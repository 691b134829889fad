import { useMemo } from 'react';
import { useMe } from '../../store/account';
import { addPendingGuest } from '../../store/pending/actions';
import { usePendingStore } from '../../store/pending/items';
import { useGroup } from '../useGroup';

/** The signed-in account's pending items, of every kind and group, receipts included. */
export function usePendingItems() {
  const userId = useMe()?.id;
  const items = usePendingStore((state) => state.items);
  return useMemo(() => items.filter((item) => item.userId === userId), [items, userId]);
}

/** The items that the server has yet to accept, in one group or in all. */
export const useUndeliveredItems = (groupId) =>
  usePendingItems().filter((item) => !item.deliveredAt && (!groupId || item.groupId === groupId));

export const usePendingCount = (groupId) => useUndeliveredItems(groupId).length;

export const usePendingMatches = (groupId) =>
  useUndeliveredItems(groupId).filter(({ kind }) => kind === 'match');

/** The active group's pending match with this `clientId`, or its receipt. */
export function usePendingItem(clientId) {
  const groupId = useGroup().id;
  return usePendingItems().find(
    (item) => item.kind === 'match' && item.clientId === clientId && item.groupId === groupId,
  );
}

/** The guests added on this device, by temporary id. `savedId` is null until the server has them. */
export function usePendingGuests(groupId) {
  const userId = useMe()?.id;
  // Selected as text, so that the roster is not rebuilt each time that a match is sent.
  const guests = usePendingStore(({ items }) =>
    JSON.stringify(
      items
        .filter((item) => item.kind === 'guest' && item.userId === userId)
        .filter((item) => item.groupId === groupId)
        .map(({ clientId, entry, savedId, deliveredAt }) => ({
          id: clientId,
          displayName: entry.displayName,
          savedId: deliveredAt ? savedId : null,
        })),
    ),
  );
  return useMemo(() => JSON.parse(guests), [guests]);
}

/** Gives a function that adds a guest with or without a signal, as `addPendingGuest` does. */
export function useAddPendingGuest() {
  const groupId = useGroup().id;
  return (guest) => addPendingGuest(groupId, guest);
}

/** The exercise logs that the server has yet to accept, oldest first. */
export const usePendingExerciseLogs = () =>
  useUndeliveredItems()
    .filter(({ kind, discarded }) => kind === 'exerciseLog' && !discarded)
    .map(({ clientId, entry, refusal }) => ({
      ...entry,
      id: clientId,
      pendingState: refusal ? 'held' : 'pending',
    }));
