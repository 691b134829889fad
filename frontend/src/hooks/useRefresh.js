import { useState } from 'react';
import { sendPending } from '../store/pending/sender';
import { queryClient } from '../cache/queryClient';

/** Pull to refresh: sends what is pending and refetches what is on screen. */
export function useRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    sendPending();
    await queryClient.invalidateQueries();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
