import { useQuery } from '@tanstack/react-query';
import { listDeletedMatches } from '../../services/api/matches';
import { getHeadToHead, getPlayer } from '../../services/api/players';
import { useGroup } from '../useGroup';
import {
  groupQuery,
  playersQuery,
  seasonsQuery,
  standingsQuery,
  tournamentsQuery,
} from './groupQueries';

/** Turns `groupQuery` options into a hook on the active group. */
export const groupHook = (optionsFor) =>
  function useGroupQuery(...args) {
    return useQuery(optionsFor(useGroup().id, ...args));
  };

export const usePlayers = groupHook(playersQuery);
export const useSeasons = groupHook(seasonsQuery);
/** Takes a season's id, or null for all time. */
export const useStandings = groupHook(standingsQuery);
export const useTournaments = groupHook(tournamentsQuery);
export const usePlayerProfile = groupHook(groupQuery('player', getPlayer));
export const useHeadToHead = groupHook(groupQuery('headToHead', getHeadToHead));
export const useDeletedMatches = groupHook(groupQuery('deletedMatches', listDeletedMatches));
