import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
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

const movedByMatches =
  (added) =>
  ({ meta, state }) =>
    state.data === undefined ||
    state.fetchStatus !== 'idle' ||
    (meta?.dependsOnMatches?.(state.data, added) ?? true);

/**
 * Marks as old what can have moved between two states of a group, and refetches what is on screen.
 * `added` is the new match that brought it to `after`, when that is known.
 */
export async function refreshGroup(before, after, added) {
  if (before.revision === after.revision) return;
  const onlyMatchesMoved = before.setupRevision === after.setupRevision;
  const isOnlyChange = after.revision === before.revision + 1;
  const moved = queryClient.getQueryCache().findAll({
    queryKey: cacheKeys.group(after.id),
    predicate: onlyMatchesMoved ? movedByMatches(isOnlyChange ? added : undefined) : undefined,
  });
  const filters = { predicate: (query) => moved.includes(query) };
  // A reply already on its way may predate the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
