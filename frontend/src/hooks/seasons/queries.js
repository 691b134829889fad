import {
  checkInput,
  firstFreeDay,
  seasonCovers,
  seasonDatesInput,
  yearEndFrom,
} from '@doubles/rules';
import { useQuery } from '@tanstack/react-query';
import {
  changeSeason,
  deleteSeason,
  getSeasonPreview,
  listSeasons,
  postSeason,
} from '../../services/api/seasons';
import { groupMutationHook, groupQuery, groupQueryHook } from '../groupHooks';
import { useGroup } from '../useGroup';

export const seasonsQuery = groupQuery('seasons', listSeasons, {
  // A closed season counts the matches that came too late for it.
  dependsOnMatches: (seasons, added) =>
    seasons.some(
      (season) => season.status === 'closed' && (!added || seasonCovers(season, added.playedOn)),
    ),
});
export const useSeasons = groupQueryHook(seasonsQuery);

const previewQuery = groupQuery('seasonPreview', getSeasonPreview);

/** The matches and other seasons on a form's dates, once those are valid. */
export function useSeasonPreview({ startDate, endDate }) {
  const dates = { startDate, endDate };
  return useQuery({
    ...previewQuery(useGroup().id, dates),
    enabled: !checkInput(seasonDatesInput, dates).problem,
    gcTime: 0,
  });
}

/** The first day from `today` on which a new season takes no match from another. */
export function useFirstFreeDay(today) {
  const query = useQuery({
    ...previewQuery(useGroup().id, { startDate: today, endDate: yearEndFrom(today) }),
    select: (preview) => firstFreeDay(preview, today),
    refetchOnMount: 'always',
  });
  // An answer from before this evening's matches would start the season on top of them.
  return { ...query, data: query.isFetchedAfterMount ? query.data : undefined };
}

export const useAddSeason = groupMutationHook(postSeason);
export const useChangeSeason = groupMutationHook(changeSeason);

export const useDeleteSeason = groupMutationHook(deleteSeason, {
  findResult: async (groupId, seasonId) =>
    !(await listSeasons(groupId)).some(({ id }) => id === seasonId),
});
