import { seasonToShow } from '@doubles/rules';
import { useQuery } from '@tanstack/react-query';
import { getHeadToHead, getPlayer, getStandings } from '../../services/api/stats';
import { groupQuery, groupQueryHook } from '../groupHooks';
import { useToday } from '../useToday';
import { seasonsQuery } from '../seasons/queries';

const standingsQuery = groupQuery('standings', getStandings);

/** Takes a season's id, or null for all time. */
export const useStandings = groupQueryHook(standingsQuery);
export const usePlayerProfile = groupQueryHook(groupQuery('player', getPlayer));
export const useHeadToHead = groupQueryHook(groupQuery('headToHead', getHeadToHead));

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
