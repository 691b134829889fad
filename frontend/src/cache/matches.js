import { newestFirst } from '../utils/pendingMatches';
import { refreshAfterWrite } from './groups';
import { cacheKeys, queryClient } from './queryClient';

export const matchListKey = (groupId, { playerId, seasonId } = {}) =>
  cacheKeys.group(groupId, 'matches', playerId ?? null, seasonId ?? null);

export const matchKey = (groupId, matchId) => cacheKeys.group(groupId, 'match', matchId);

/** A match as some cached list has it, so that its own screen opens at once and offline. */
export function findListedMatch(groupId, matchId) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: cacheKeys.group(groupId, 'matches') })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => state.data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((match) => match.id === matchId);
}

function withMatch(list, match) {
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== match.id),
  }));
  const [first] = pages;
  const fitsFirstPage =
    !first.nextCursor || first.items.some((other) => newestFirst(match, other) < 0);
  if (!match.deleted && fitsFirstPage) first.items = [match, ...first.items].sort(newestFirst);
  return { ...list, pages };
}

/** Shows a match as the server has just given it. */
export function cacheMatch(match) {
  const { groupId } = match;
  const isUnchanged = match.updatedAt === match.createdAt;
  if (!match.deleted) {
    queryClient.setQueryData(matchKey(groupId, match.id), {
      ...(isUnchanged && { history: [] }),
      ...match,
    });
  }
  queryClient.setQueryData(matchListKey(groupId), (list) => list && withMatch(list, match));
}

/** Shows the server's answer to a write at once, then refetches all that it may have moved. */
export function cacheSavedMatch(match) {
  cacheMatch(match);
  refreshAfterWrite(match.groupId);
}
