import { seasonCovers } from '@doubles/rules';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getMatch, listDeletedMatches, listMatches } from '../../services/api/matches';
import { findListedMatch, matchKey, matchListKey } from '../../cache/matches';
import { mergePending, newestFirst } from '../../utils/pendingMatches';
import { useGroup, useRoster } from '../useGroup';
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
  // A new match that heads the list already has moved no other's ratings.
  meta: { dependsOnMatches: (list, added) => !added || list.pages[0].items[0]?.id !== added.id },
});

export const useDeletedMatches = groupQueryHook(groupQuery('deletedMatches', listDeletedMatches));

const itemsOf = (list) => list?.pages.flatMap((page) => page.items) ?? [];

/** What the unfiltered list holds that `fits`, and then any older matches of a filtered one. */
function fromCache(unfiltered, filtered, fits) {
  const newest = itemsOf(unfiltered);
  const isComplete = unfiltered && !unfiltered.pages.at(-1).nextCursor;
  const isOlder = (match) => !newest.length || newestFirst(newest.at(-1), match) < 0;
  return [...newest.filter(fits), ...(isComplete ? [] : itemsOf(filtered).filter(isOlder))];
}

/**
 * The group's matches, newest first, with this device's pending ones among them. Until the server
 * answers a filter, it is applied to what is cached. `isPartial` means that it could not answer.
 */
export function useMatchList({ playerId, seasonId } = {}) {
  const groupId = useGroup().id;
  const roster = useRoster();
  const query = useInfiniteQuery(matchListQuery(groupId, { playerId, seasonId }));
  const unfiltered = useInfiniteQuery({ ...matchListQuery(groupId), enabled: false }).data;
  const season = useSeasons().data?.find(({ id }) => id === seasonId);
  const items = usePendingItems();
  const isPartial = Boolean(playerId || seasonId) && query.isError && !query.isFetchNextPageError;

  const matches = useMemo(() => {
    const fits = ({ teamA, teamB, playedOn }) =>
      (!playerId || [...teamA, ...teamB].some((id) => roster.get(id).id === playerId)) &&
      (!season || seasonCovers(season, playedOn));
    const saved =
      query.data && !isPartial ? itemsOf(query.data) : fromCache(unfiltered, query.data, fits);
    return mergePending(saved, items, groupId, fits);
  }, [query.data, unfiltered, isPartial, items, groupId, roster, playerId, season]);

  return { query, matches, isPartial };
}

export function useMatch(matchId) {
  const groupId = useGroup().id;
  return useQuery({
    queryKey: matchKey(groupId, matchId),
    queryFn: () => getMatch(groupId, matchId),
    initialData: () => findListedMatch(groupId, matchId),
    // A list's copy has no edit history, so the full match is asked for.
    refetchOnMount: ({ state }) => Boolean(state.data?.history) || 'always',
    meta: { dependsOnMatches: (match, added) => !added || newestFirst(match, added) < 0 },
  });
}
