import { addDays, cursorAt, LIMITS } from '@doubles/rules';
import { useQuery } from '@tanstack/react-query';
import { listMatches } from '../../services/api/matches';
import { groupQuery } from '../groupHooks';
import { useMatchList } from '../matches/queries';
import { useGroup } from '../useGroup';

const olderDayQuery = groupQuery('matchesOfDay', async (groupId, day) => {
  const cursor = cursorAt({ playedOn: addDays(day, 1), order: 0 });
  const { items } = await listMatches(groupId, { cursor, limit: LIMITS.matchesPerPage });
  return items.filter(({ playedOn }) => playedOn === day);
});

/** A day's matches, pending ones included. The server is asked only if the cached list stops short. */
export function useMatchesOn(day) {
  const { query, matches } = useMatchList();
  const lastPage = query.data?.pages.at(-1);
  const stopsShort = Boolean(lastPage?.nextCursor) && lastPage.items.at(-1)?.playedOn >= day;
  const older = useQuery({ ...olderDayQuery(useGroup().id, day), enabled: stopsShort }).data;

  const listed = matches.filter(({ playedOn }) => playedOn === day);
  const isListed = ({ clientId }) => listed.some((match) => match.clientId === clientId);
  return stopsShort && older ? [...listed, ...older.filter((match) => !isListed(match))] : listed;
}
