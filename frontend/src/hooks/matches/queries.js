import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getMatch, listDeletedMatches, listMatches } from '../../services/api/matches';
import { findListedMatch, matchKey, matchListKey } from '../../cache/matches';
import { mergePending } from '../../utils/pendingMatches';
import { useGroup } from '../useGroup';
import { usePendingItems } from './usePending';
import { groupQuery, groupQueryHook } from '../groupHooks';
import { useSeasons } from '../seasons/queries';

const FIRST_PAGE = 30;
const LATER_PAGES = 200;

export const matchListQuery = (groupId, filters) => ({
  queryKey: matchListKey(groupId, filters),
  queryFn: ({ pageParam: cursor }) =>
    listMatches(groupId, { ...filters, cursor, limit: cursor ? LATER_PAGES : FIRST_PAGE }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

export const useDeletedMatches = groupQueryHook(groupQuery('deletedMatches', listDeletedMatches));

/** The group's matches, newest first, with those still waiting on this device among them. */
export function useMatchList({ playerId, seasonId } = {}) {
  const groupId = useGroup().id;
  const query = useInfiniteQuery(matchListQuery(groupId, { playerId, seasonId }));
  const season = useSeasons().data?.find(({ id }) => id === seasonId);
  const items = usePendingItems();

  const matches = useMemo(() => {
    const saved = query.data?.pages.flatMap((page) => page.items) ?? [];
    return mergePending(saved, items, { groupId, playerId, season });
  }, [query.data, items, groupId, playerId, season]);

  return { query, matches };
}

export function useMatch(matchId) {
  const groupId = useGroup().id;
  return useQuery({
    queryKey: matchKey(groupId, matchId),
    queryFn: () => getMatch(groupId, matchId),
    initialData: () => findListedMatch(groupId, matchId),
    // A list's copy has no edit history, so the full match is always asked for.
    refetchOnMount: 'always',
  });
}
