import { useRoster } from '../../hooks/useGroup';
import { tableMessage } from '../../utils/chatText';
import { winnerOf } from '../../utils/figureText';
import { matchesText } from '../../utils/numberText';
import { RATING, RECORD_COLUMNS } from '../standings/columns';
import { ALL_TIME } from '../standings/pickSeason';
import { bodyWidth } from './Poster';
import { PosterColumns, lineWidth } from './PosterColumns';
import { PlayerLine, PosterLine } from './PosterLines';
import { ShareSheet } from './ShareSheet';

const ROOMY_ROWS = 10;
const MOST_ROWS = 24;
const SIZE = 16;
const RANK_WIDTH = 28;
const HEADINGS = Symbol('headings');

function TablePicture({ rows, isDense }) {
  const columns = [...RECORD_COLUMNS, RATING].map((column) => {
    const format = column.formatFor?.(rows);
    const textOf = (row) => String(column.read(row, format));
    const longest = Math.max(column.heading.length - 1, ...rows.map((row) => textOf(row).length));
    return {
      heading: column.heading,
      textOf,
      width: longest * SIZE * 0.66 + 14,
      strong: column === RATING,
    };
  });
  const draw = (row) =>
    row === HEADINGS ? (
      <PosterLine
        lead={{ text: '#', width: RANK_WIDTH, tone: 'muted' }}
        text="Player"
        tone="muted"
        size={13}
        cells={columns.map(({ heading, width }) => ({ text: heading, width, tone: 'muted' }))}
      />
    ) : (
      <PlayerLine
        lead={{ text: row.rank, width: RANK_WIDTH, tone: 'muted' }}
        playerId={row.playerId}
        strong={row.rank === 1}
        width={lineWidth(bodyWidth(isDense), 1)}
        size={SIZE}
        cells={columns.map(({ textOf, width, strong }) => ({ text: textOf(row), width, strong }))}
      />
    );
  return <PosterColumns items={[HEADINGS, ...rows]} spacing={isDense ? 1 : 4} draw={draw} />;
}

export function TableShare({ season, table }) {
  const roster = useRoster();
  const rows = table.rows.slice(0, MOST_ROWS);
  const isDense = rows.length > ROOMY_ROWS;
  const winner = winnerOf(season, table.rows, roster);
  const leftOut = table.rows.length - rows.length;
  return (
    <ShareSheet
      name="table"
      screen="Standings"
      params={{ seasonId: season?.id ?? ALL_TIME }}
      write={(context) => tableMessage({ season, table }, context)}
      poster={{
        art: winner ? 'season' : 'day',
        isDense,
        title: season?.name ?? 'All time',
        detail: `${winner ? 'Final table' : 'The table'} after ${matchesText(table.matchCount)}`,
        honours: [winner && { title: winner.title, text: winner.names }],
        footnote: leftOut > 0 && `And ${leftOut} more.`,
      }}
    >
      <TablePicture rows={rows} isDense={isDense} />
    </ShareSheet>
  );
}
