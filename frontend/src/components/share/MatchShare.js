import { ratingText } from '@doubles/rules';
import { useRoster } from '../../hooks/useGroup';
import { matchMessage } from '../../utils/chatText';
import { fullDayText } from '../../utils/dayText';
import { sidesOf } from '../../utils/resultText';
import { bodyWidth } from './Poster';
import { PosterColumns, lineWidth } from './PosterColumns';
import { PlayerLine, PosterResult, changeCell, unfinishedNote } from './PosterLines';
import { ShareSheet } from './ShareSheet';

const SIZE = 16;

export function MatchShare({ match }) {
  const { teamName } = useRoster();
  const width = lineWidth(bodyWidth(), 1);
  return (
    <ShareSheet
      name={`match-${match.playedOn}`}
      screen="Match"
      params={{ matchId: match.id }}
      write={(context) => matchMessage(match, context)}
      poster={{
        art: 'rivals',
        title: match.winner === 'none' ? 'No winner' : `${teamName(sidesOf(match).winners)} won`,
        detail: fullDayText(match.playedOn),
        footnote: unfinishedNote([match]),
      }}
    >
      <PosterColumns
        items={[match]}
        spacing={10}
        draw={() => (
          <PosterResult match={match} width={width} size={match.sets.length > 3 ? 18 : 22} />
        )}
      />
      {match.ratingChanges.length > 0 && (
        <PosterColumns
          items={[...match.ratingChanges].sort(
            (a, b) => Math.sign(b.after - b.before) - Math.sign(a.after - a.before),
          )}
          draw={({ userId, before, after }) => (
            <PlayerLine
              playerId={userId}
              width={width}
              size={SIZE}
              cells={[
                { text: ratingText(after), width: SIZE * 4.5, tone: 'muted' },
                changeCell(after - before, SIZE),
              ]}
            />
          )}
        />
      )}
    </ShareSheet>
  );
}
