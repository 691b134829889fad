import { isId, seasonToShow } from '@doubles/rules';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { cacheKeys } from '../../cache/queryClient';
import {
  getDay,
  getHeadToHead,
  getPlayer,
  getStandings,
  listMeetings,
} from '../../services/api/stats';
import { useMe } from '../../store/account';
import { listedDay } from '../../utils/listedDay';
import { groupQuery, groupQueryHook } from '../groupHooks';
import { useMatchList } from '../matches/queries';
import { useGroup } from '../useGroup';
import { useToday } from '../useToday';
import { seasonsQuery } from '../seasons/queries';

const standingsQuery = groupQuery('standings', getStandings);
const profileQuery = groupQuery('profile', getPlayer);
const dayQuery = groupQuery('day', getDay);

/** Takes a season's id, or null for all time. */
export const useStandings = groupQueryHook(standingsQuery);
export const usePlayerProfile = groupQueryHook(profileQuery);

/** Takes `{ playerA, playerB, seasonId }`. */
export const useHeadToHead = groupQueryHook(groupQuery('head-to-head', getHeadToHead));

/** Every meeting of two players `as` opponents or partners, starting from those in `headToHead`. */
export function useMeetings(filters, as, headToHead) {
  const record = headToHead.data?.[as];
  const groupId = useGroup().id;
  const query = useInfiniteQuery({
    queryKey: cacheKeys.group(groupId, 'meetings', filters, as),
    queryFn: ({ pageParam: cursor }) => listMeetings(groupId, { ...filters, as, cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: Boolean(record),
    initialData: record && {
      pages: [{ items: record.matches, nextCursor: record.nextCursor }],
      pageParams: [null],
    },
    initialDataUpdatedAt: headToHead.isStale ? 0 : headToHead.dataUpdatedAt,
  });
  return { query, matches: query.data?.pages.flatMap((page) => page.items) ?? [] };
}

/**
 * A day's `query`, and the `pending` matches that it doesn't count yet. A day that the match list
 * already holds is folded here, so that it costs no request and opens with no signal.
 */
export function useDay(date) {
  const { query: list, matches } = useMatchList();
  const listed = useMemo(() => list.data && listedDay(list.data.pages, date), [list.data, date]);
  // An empty day may only mean that the list is behind.
  const isListed = listed?.matchCount > 0;
  const fetched = useQuery({
    ...dayQuery(useGroup().id, date),
    enabled: !isListed && !list.isPending,
  });
  return {
    query: isListed || (listed && fetched.isError) ? { data: listed } : fetched,
    pending: matches.filter(({ id, playedOn }) => playedOn === date && !isId(id)),
  };
}

/** The date of the newest saved match, if there is one. */
export const useLatestDate = () => useMatchList().query.data?.pages[0].items[0]?.playedOn;

/** Today's season and its table, or the all-time table if no season has begun. */
export function useCurrentStandings(groupId) {
  const seasons = useQuery({ ...seasonsQuery(groupId), enabled: Boolean(groupId) }).data;
  const season = seasonToShow(seasons ?? [], useToday());
  const standings = useQuery({
    ...standingsQuery(groupId, season?.id ?? null),
    enabled: Boolean(seasons),
  });
  return { season, rows: standings.data?.rows };
}

/** Keeps today's table and one's own profile in the cache, so that both open with no signal. */
export function usePrefetchedStats(groupId) {
  useCurrentStandings(groupId);
  useQuery({ ...profileQuery(groupId, useMe().id), enabled: Boolean(groupId) });
}
