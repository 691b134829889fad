import { useRoster } from '../../hooks/useGroup';
import { dayMessage } from '../../utils/chatText';
import { fullDayText } from '../../utils/dayText';
import { climberOf, dayCountsText, pendingText } from '../../utils/figureText';
import { changeColumn, recordText } from '../../utils/numberText';
import { sidesOf } from '../../utils/resultText';
import { bodyWidth } from './Poster';
import { PosterColumns, lineWidth } from './PosterColumns';
import { PlayerLine, PosterResult, changeCell, unfinishedNote } from './PosterLines';
import { ShareSheet } from './ShareSheet';

const ONE_COLUMN = 4;
const MOST_RESULTS = 30;
// Players' changes are left to the text when they would make the picture too tall for a chat.
const MOST_LINES = 22;
const PLAYER_SIZE = 14;

function DayPicture({ day, matches, isDense }) {
  const width = bodyWidth(isDense);
  const format = changeColumn(day.players.map(({ change }) => change));
  const count = isDense ? 2 : 1;
  const lines = Math.ceil(matches.length / count) * 2 + Math.ceil(day.players.length / 2);
  return (
    <>
      <PosterColumns
        items={matches}
        count={count}
        spacing={isDense ? 2 : 5}
        draw={(match) => (
          <PosterResult match={match} width={lineWidth(width, count)} size={isDense ? 15 : 17} />
        )}
      />
      {lines <= MOST_LINES && (
        <PosterColumns
          items={day.players}
          count={2}
          spacing={2}
          draw={(row) => (
            <PlayerLine
              playerId={row.playerId}
              width={lineWidth(width, 2)}
              size={PLAYER_SIZE}
              cells={[
                {
                  text: recordText(row),
                  width: recordText(row).length * PLAYER_SIZE * 0.7,
                  tone: 'muted',
                },
                changeCell(row.change, PLAYER_SIZE, format),
              ]}
            />
          )}
        />
      )}
    </>
  );
}

export function DayShare({ day, pending }) {
  const roster = useRoster();
  const matches = day.matches.slice(0, MOST_RESULTS);
  const isDense = matches.length > ONE_COLUMN;
  const climber = climberOf(day, roster);
  const leftOut = day.matchCount - matches.length;
  return (
    <ShareSheet
      name={`results-${day.date}`}
      screen="Day"
      params={{ date: day.date }}
      write={(context) => dayMessage(day, context)}
      notice={pendingText(pending)}
      poster={{
        art: 'day',
        isDense,
        title: fullDayText(day.date),
        detail: dayCountsText(day),
        honours: [
          climber && { title: climber.title, text: `${climber.names}, ${climber.change}` },
          day.upset && {
            title: 'Biggest upset',
            text: `${roster.teamName(sidesOf(day.upset.match).winners)} (${day.upset.percent}% chance)`,
          },
        ],
        footnote: [leftOut > 0 && `And ${leftOut} more.`, unfinishedNote(matches)]
          .filter(Boolean)
          .join(' '),
      }}
    >
      <DayPicture day={day} matches={matches} isDense={isDense} />
    </ShareSheet>
  );
}
