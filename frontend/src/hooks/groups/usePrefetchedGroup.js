import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { matchListQuery } from '../matches/queries';
import { tournamentsQuery } from '../tournaments/queries';
import { usePrefetchedStats } from '../stats/queries';

/** Keeps what the tabs and Record Match need in the cache, ready for a court with no signal. */
export function usePrefetchedGroup(groupId) {
  const enabled = Boolean(groupId);
  usePrefetchedStats(groupId);
  useQuery({ ...tournamentsQuery(groupId), enabled });
  useInfiniteQuery({ ...matchListQuery(groupId), enabled });
}
