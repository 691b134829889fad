import { listSeasons } from '../../services/api/seasons';
import { groupQuery, groupQueryHook } from '../groupHooks';

export const seasonsQuery = groupQuery('seasons', listSeasons, {
  // A closed season counts the matches that came too late for it.
  dependsOnMatches: (seasons) => seasons.some(({ status }) => status === 'closed'),
});
export const useSeasons = groupQueryHook(seasonsQuery);
