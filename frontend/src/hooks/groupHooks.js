import { useQuery } from '@tanstack/react-query';
import { writeToGroup } from '../cache/groups';
import { cacheKeys } from '../cache/queryClient';
import { useGroup } from './useGroup';

/**
 * Query options for `fetch(groupId, ...args)`, cached under the group and `topic`. Data that only
 * some matches can move says when with `dependsOnMatches(data, added)`, which spares it most
 * refetches. `added` is given when the only change is that one new match.
 */
export const groupQuery =
  (topic, fetch, { dependsOnMatches } = {}) =>
  (groupId, ...args) => ({
    queryKey: cacheKeys.group(groupId, topic, ...args),
    queryFn: () => fetch(groupId, ...args),
    meta: { dependsOnMatches },
  });

/** Turns `groupQuery` options into a hook on the active group. */
export const groupQueryHook = (optionsFor) =>
  function useGroupQuery(...args) {
    return useQuery(optionsFor(useGroup().id, ...args));
  };

/**
 * Turns `send(groupId, input)` into a hook that gives an async function of `input`, which writes to
 * the active group and refreshes it. `findResult(groupId, input)` is as for `confirmedWrite`.
 */
export const groupMutationHook = (send, { findResult } = {}) =>
  function useGroupMutation() {
    const groupId = useGroup().id;
    return (input) =>
      writeToGroup(
        groupId,
        () => send(groupId, input),
        findResult && (() => findResult(groupId, input)),
      );
  };
