import { ratingText, signedText } from '@doubles/rules';
import { fullDayText } from './dayText';
import { climberOf, partnershipText, rivalryText, undecidedText, winnerOf } from './figureText';
import { matchesText, recordText } from './numberText';
import { matchSentence, sidesOf } from './resultText';

// Chats set text in proportional type and differ on markup, so these are plain, short lines.

const MOST_LINES = 40;

const message = (...paragraphs) =>
  paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');

const firstOf = (items, line, total = items.length) => [
  ...items.slice(0, MOST_LINES).map(line),
  total > MOST_LINES && `…and ${total - MOST_LINES} more`,
];

// Each takes its subject, and `{ group, roster, link }`.

export function dayMessage(day, { group, roster, link }) {
  const climber = climberOf(day, roster);
  const { upset } = day;
  const upsetSides = upset && sidesOf(upset.match);
  return message(
    [`🎾 ${group.name}`, `${fullDayText(day.date)}, ${matchesText(day.matchCount)}`],
    firstOf(day.matches, (match) => matchSentence(match, roster), day.matchCount),
    [
      climber && `${climber.title}: ${climber.names}, ${climber.change}`,
      upset &&
        `Biggest upset: ${roster.teamName(upsetSides.winners)} over ${roster.teamName(upsetSides.losers)}, with a ${upset.percent}% chance`,
    ],
    [
      'Won–lost and rating change',
      ...firstOf(
        day.players,
        (row) => `${roster.get(row.playerId).label}: ${recordText(row)}, ${signedText(row.change)}`,
      ),
    ],
    [link],
  );
}

export const matchMessage = (match, { group, roster, link }) =>
  message(
    [`🎾 ${group.name}`, fullDayText(match.playedOn)],
    [matchSentence(match, roster)],
    match.ratingChanges.map(
      ({ userId, before, after }) =>
        `${roster.get(userId).label}: ${signedText(after - before)}, to ${ratingText(after)}`,
    ),
    [link],
  );

export function tableMessage({ season, table }, { group, roster, link }) {
  const winner = winnerOf(season, table.rows, roster);
  return message(
    [`🎾 ${group.name}`, `${season?.name ?? 'All time'}, ${matchesText(table.matchCount)}`],
    [winner && `🏆 ${winner.title}: ${winner.names}`],
    [
      'Won–lost and rating',
      ...firstOf(
        table.rows,
        (row) =>
          `${row.rank}. ${roster.get(row.playerId).label}: ${recordText(row)}, ${ratingText(row.rating)}`,
      ),
      undecidedText(table),
    ],
    [link],
  );
}

const setsAndGames = ({ played, setsWon, setsLost, gamesWon, gamesLost }) =>
  played > 0 && `Sets ${setsWon}–${setsLost}, games ${gamesWon}–${gamesLost}.`;

export const headToHeadMessage = ({ a, b, season, opponents, partners }, { group, link }) =>
  message(
    [`🎾 ${group.name}`, `${a.label} v ${b.label}, ${season?.name ?? 'all time'}`],
    opponents.matchCount > 0
      ? ['As opponents', rivalryText(opponents, a, b), setsAndGames(opponents)]
      : [],
    partners.matchCount > 0
      ? ['As partners', partnershipText(partners), setsAndGames(partners)]
      : [],
    [link],
  );

export const cupMessage = ({ name, teams, championIndex }, { group, roster, link }) =>
  message(
    [`🎾 ${group.name}`, name],
    [`🏆 Champions: ${roster.teamName(teams[championIndex])}`],
    [link],
  );
