import { useState } from 'react';
import { sendOutbox } from '../store/outbox/sender';
import { serverCache } from '../store/serverCache';

/** Pull to refresh: sends what is waiting and refetches what is on screen. */
export function useRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    sendOutbox();
    await serverCache.invalidateQueries();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
