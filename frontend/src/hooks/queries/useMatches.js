import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getMatch } from '../../services/api/matches';
import { findListedMatch, matchKey } from '../../store/matchCache';
import { mergeWaiting } from '../../utils/waitingMatches';
import { useGroup } from '../useGroup';
import { useOutbox } from '../useOutbox';
import { matchListQuery } from './groupQueries';
import { useSeasons } from './useGroupData';

/** The group's matches, newest first, with those still waiting on this device among them. */
export function useMatchList({ playerId, seasonId } = {}) {
  const groupId = useGroup().id;
  const query = useInfiniteQuery(matchListQuery(groupId, { playerId, seasonId }));
  const season = useSeasons().data?.find(({ id }) => id === seasonId);
  const items = useOutbox();

  const matches = useMemo(() => {
    const saved = query.data?.pages.flatMap((page) => page.items) ?? [];
    return mergeWaiting(saved, items, { groupId, playerId, season });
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
