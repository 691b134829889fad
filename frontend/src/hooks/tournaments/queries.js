import { listTournaments } from '../../services/api/tournaments';
import { groupQuery, groupQueryHook } from '../groupHooks';

export const tournamentsQuery = groupQuery('tournaments', listTournaments, {
  dependsOnMatches: (tournaments) => tournaments.some(({ status }) => status !== 'draft'),
});
export const useTournaments = groupQueryHook(tournamentsQuery);
