import { QueryClient } from '@tanstack/react-query';

export const serverCache = new QueryClient({
  defaultOptions: {
    // "always", because a club's server can be in reach when the device reports no internet.
    queries: {
      networkMode: 'always',
      // Group data is refetched when its revision moves, so age is only a safety net.
      staleTime: 5 * 60_000,
      gcTime: Infinity,
      retry: false,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Everything about one group sits under its id, so it can't be shown under another's name. */
export const cacheKeys = {
  groups: ['groups'],
  invitation: (code) => ['invitation', code],
  group: (groupId, ...rest) => ['group', groupId, ...rest],
  mine: (...rest) => ['mine', ...rest],
};

/** Marks all of a group's data as old, and refetches what is on screen. */
export async function refreshGroup(groupId) {
  const queryKey = cacheKeys.group(groupId);
  // A reply already on its way may predate the change.
  await serverCache.cancelQueries({ queryKey });
  await serverCache.invalidateQueries({ queryKey });
}
