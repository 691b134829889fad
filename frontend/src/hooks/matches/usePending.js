import { useMemo } from 'react';
import { useMe } from '../../store/account';
import { usePendingStore } from '../../store/pending/items';
import { useGroup } from '../useGroup';

/** The signed-in account's queue items, in all groups, receipts included. */
export function usePendingItems() {
  const userId = useMe()?.id;
  const items = usePendingStore((state) => state.items);
  return useMemo(() => items.filter((item) => item.userId === userId), [items, userId]);
}

/** The items that the server has yet to accept, in one group or in all. */
export function usePendingMatches(groupId) {
  return usePendingItems().filter(
    (item) => !item.deliveredAt && (!groupId || item.groupId === groupId),
  );
}

/** The active group's queue item with this `clientId`, if there is one. */
export function usePendingItem(clientId) {
  const groupId = useGroup().id;
  return usePendingItems().find((item) => item.clientId === clientId && item.groupId === groupId);
}
