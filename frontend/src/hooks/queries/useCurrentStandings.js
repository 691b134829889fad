import { seasonToShow } from '@doubles/rules';
import { useQuery } from '@tanstack/react-query';
import { useToday } from '../useToday';
import { seasonsQuery, standingsQuery } from './groupQueries';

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
