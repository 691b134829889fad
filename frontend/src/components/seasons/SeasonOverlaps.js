import { useSeasons } from '../../hooks/seasons/queries';
import { matchesText } from '../../utils/numberText';
import { Notice } from '../ui';

const SEASONS_NAMED = 3;

const overlapText = (name, matchCount) =>
  matchCount === 0
    ? `${name} shares days with it, with no matches so far.`
    : `${name} has ${matchesText(matchCount)} on these days, which both seasons will count.`;

/** Says which other seasons share days with a form's, and how many matches are on them. */
export function SeasonOverlaps({ preview, exceptId }) {
  const names = new Map(useSeasons().data?.map(({ id, name }) => [id, name]));
  const overlaps = (preview?.overlaps ?? [])
    .filter(({ seasonId }) => seasonId !== exceptId && names.has(seasonId))
    .sort((a, b) => b.matchCount - a.matchCount);
  const sentences = overlaps
    .slice(0, SEASONS_NAMED)
    .map(({ seasonId, matchCount }) => overlapText(names.get(seasonId), matchCount));
  const more = overlaps.length - SEASONS_NAMED;
  if (more > 0) sentences.push(`It overlaps ${more} more.`);
  return <Notice icon="calendar" text={sentences.join(' ')} />;
}
