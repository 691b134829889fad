import { addDays, compareLatestFirst } from './dates.js';
import { positionOf } from './replay.js';

export const SEASON_CLOSED_TEXT = 'Season closed';

export const seasonCovers = (season, day) => season.startDate <= day && day <= season.endDate;

const isOpen = (season) => season.status === 'open';

export const latestSeasonsFirst = (seasons) =>
  [...seasons].sort((a, b) => compareLatestFirst(a.startDate, b.startDate));

export const seasonsCovering = (seasons, day) =>
  latestSeasonsFirst(seasons.filter((season) => seasonCovers(season, day)));

/** "closed", or for one that still takes matches, "upcoming", "open" or "ended" on `day`. */
export function seasonPhase(season, day) {
  if (!isOpen(season)) return 'closed';
  if (day < season.startDate) return 'upcoming';
  return day > season.endDate ? 'ended' : 'open';
}

/** The season that a match on `day` goes into unless the recorder picks another. */
export const openSeasonOn = (seasons, day) => seasonsCovering(seasons, day).find(isOpen) ?? null;

/** The season to show on `day`: one that covers it, or else the last to have started. */
export const seasonToShow = (seasons, day) =>
  openSeasonOn(seasons, day) ??
  seasonsCovering(seasons, day)[0] ??
  latestSeasonsFirst(seasons).find((season) => season.startDate <= day) ??
  null;

/** A stored match goes on naming a season that has been deleted, which counts as naming none. */
export const seasonIdIn = (seasons, seasonId) =>
  seasons.some(({ id }) => id === seasonId) ? seasonId : null;

/** A new match is refused if it names a closed season, or names none and only closed ones fit. */
export function isClosedToNewMatch(seasons, { playedOn, seasonId }) {
  const candidates = seasonId
    ? seasons.filter((season) => season.id === seasonId)
    : seasonsCovering(seasons, playedOn);
  return candidates.length > 0 && !candidates.some(isOpen);
}

/** A closed season leaves out matches that were first accepted after `closedAtOrder`. */
export const isLateFor = (season, { playedOn, order }) =>
  !isOpen(season) && order > season.closedAtOrder && seasonCovers(season, playedOn);

export const seasonCounts = (season, match) =>
  seasonCovers(season, match.playedOn) && !isLateFor(season, match);

export const isInClosedSeason = (seasons, match) =>
  seasons.some((season) => !isOpen(season) && seasonCounts(season, match));

const resultsBetween = (results, firstDay, lastDay) =>
  results.slice(
    positionOf(results, { playedOn: firstDay, order: 0 }),
    positionOf(results, { playedOn: lastDay, order: Infinity }),
  );

/**
 * What a season on these dates would hold. For each season that shares days with it, `matchCount` is
 * what that one counts on those days, and `matchesFromStart` what it would lose by ending before them.
 */
export function previewSeason(seasons, results, { startDate, endDate }) {
  const overlaps = latestSeasonsFirst(seasons)
    .filter((season) => season.startDate <= endDate && startDate <= season.endDate)
    .map((season) => {
      const fromStart = resultsBetween(results, startDate, season.endDate).filter((result) =>
        seasonCounts(season, result),
      );
      return {
        seasonId: season.id,
        matchCount: positionOf(fromStart, { playedOn: endDate, order: Infinity }),
        matchesFromStart: fromStart.length,
        lastPlayedOn: fromStart.at(-1)?.playedOn ?? null,
      };
    });
  return { matchCount: resultsBetween(results, startDate, endDate).length, overlaps };
}

/** The first day from `today` that takes no match from another season, given a preview from today. */
export const firstFreeDay = ({ overlaps }, today) =>
  overlaps.reduce(
    (day, { lastPlayedOn }) =>
      lastPlayedOn && lastPlayedOn >= day ? addDays(lastPlayedOn, 1) : day,
    today,
  );
