import { listMatches } from '../../services/api/matches';
import { getStandings, listPlayers } from '../../services/api/players';
import { listSeasons } from '../../services/api/seasons';
import { listTournaments } from '../../services/api/tournaments';
import { matchListKey } from '../../store/matchCache';
import { cacheKeys } from '../../store/serverCache';

const FIRST_PAGE = 30;
const LATER_PAGES = 200;

/** Query options for `fetch(groupId, ...args)`, cached under the group and `topic`. */
export const groupQuery =
  (topic, fetch) =>
  (groupId, ...args) => ({
    queryKey: cacheKeys.group(groupId, topic, ...args),
    queryFn: () => fetch(groupId, ...args),
  });

export const playersQuery = groupQuery('players', listPlayers);
export const seasonsQuery = groupQuery('seasons', listSeasons);
export const standingsQuery = groupQuery('standings', getStandings);
export const tournamentsQuery = groupQuery('tournaments', listTournaments);

export const matchListQuery = (groupId, filters) => ({
  queryKey: matchListKey(groupId, filters),
  queryFn: ({ pageParam: cursor }) =>
    listMatches(groupId, { ...filters, cursor, limit: cursor ? LATER_PAGES : FIRST_PAGE }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});
