import { breakdownOf, leadersOf, signedText, undecidedIn } from '@doubles/rules';
import { countText, listText, matchesText } from './numberText';

// Wherever a count of matches is more than the wins and losses beside it, these name the rest.

const undecidedParts = ({ level, unfinished }) =>
  [
    level > 0 && `${level} level`,
    unfinished > 0 && `${unfinished} unfinished with no completed set`,
  ].filter(Boolean);

/** "Won 6, lost 1, 1 level". A record with no `matchCount` holds only played matches. */
export function breakdownText(record) {
  const breakdown = breakdownOf({ matchCount: record.played, ...record });
  return [`Won ${record.won}`, `lost ${record.lost}`, ...undecidedParts(breakdown)].join(', ');
}

/** "9 matches: Bo won 1, Cy won 6, 1 level and 1 unfinished with no completed set." */
export const rivalryText = (record, first, second) =>
  `${matchesText(record.matchCount)}: ${listText([
    `${first.label} won ${record.won}`,
    `${second.label} won ${record.lost}`,
    ...undecidedParts(breakdownOf(record)),
  ])}.`;

export const partnershipText = (record) =>
  `${matchesText(record.matchCount)}: ${listText([
    `they won ${record.won}`,
    `lost ${record.lost}`,
    ...undecidedParts(breakdownOf(record)),
  ])}.`;

/** A note for under a table of `{ rows, matchCount }`, or null if every match had a winner. */
export function undecidedText(table) {
  const parts = undecidedParts(undecidedIn(table));
  return parts.length > 0 ? `Neither won nor lost: ${listText(parts)}.` : null;
}

const NAMED_AT_MOST = 4;

/** Those who share an honour, by name unless there are too many. */
const namesText = (ids, roster) =>
  ids.length > NAMED_AT_MOST
    ? `${ids.length} players`
    : listText(ids.map((id) => roster.get(id).label));

/** The day's biggest climber as `{ title, names, change }`, or null. */
export const climberOf = ({ climberIds, players }, roster) =>
  climberIds.length === 0
    ? null
    : {
        title: climberIds.length > 1 ? 'Biggest climbers' : 'Biggest climber',
        names: namesText(climberIds, roster),
        change: signedText(players[0].change),
      };

/** A closed season's winner as `{ title, names }`, from the `rows` of its table. Otherwise null. */
export function winnerOf(season, rows, roster) {
  const ids = season?.status === 'closed' ? leadersOf(rows) : [];
  if (ids.length === 0) return null;
  return { title: ids.length > 1 ? 'Joint winners' : 'Winner', names: namesText(ids, roster) };
}

export const dayCountsText = ({ matchCount, players }) =>
  `${matchesText(matchCount)} · ${countText(players.length, 'player')}`;

export const pendingText = ({ length }) =>
  length > 0 && `${countText(length, 'Pending match is', 'Pending matches are')} not counted yet.`;
