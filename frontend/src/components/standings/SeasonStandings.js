import { SEASON_CLOSED_TEXT, leadersOf } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useStandings } from '../../hooks/stats/queries';
import { useRoster } from '../../hooks/useGroup';
import { useIsRoomy } from '../../styles/typeScale';
import { spanText } from '../../utils/dayText';
import { winnerOf } from '../../utils/figureText';
import { fittedName } from '../../utils/nameFit';
import { shareAction } from '../share/ShareButtons';
import { TableShare } from '../share/TableShare';
import { Button, EmptyState, Hero, QueryView, Pill, Row, Section, Text } from '../ui';
import { RECORD_COLUMNS } from './columns';
import { pickSeason } from './pickSeason';
import { StandingsTable } from './StandingsTable';
import { UndecidedNote } from './UndecidedNote';

const TILE_EMS = 4.8;

function leaderText(leaders, roster) {
  if (leaders.length === 0) return '–';
  return leaders.length === 1
    ? fittedName(roster, leaders[0], TILE_EMS)[0]
    : `${leaders.length} level`;
}

function SeasonHero({ season, table, onPress }) {
  const roster = useRoster();
  // A narrow phone needs the third tile's room for the leader's name.
  const hasThreeTiles = useIsRoomy();
  const title = season?.name ?? 'All time';
  const isClosed = season?.status === 'closed';
  const rows = table?.rows ?? [];
  const winner = winnerOf(season, rows, roster);
  return (
    <Hero
      art={winner ? 'season' : undefined}
      eyebrow={season ? spanText(season) : 'Every match'}
      title={title}
      picker={{ label: `Season: ${title}`, onPress }}
      stats={[
        !isClosed && { label: 'Leader', value: leaderText(leadersOf(rows), roster) },
        { label: 'Matches', value: table?.matchCount ?? '–' },
        (isClosed || hasThreeTiles) && { label: 'Players', value: table?.rows.length ?? '–' },
      ].filter(Boolean)}
    >
      {isClosed && (
        <Row spread wrap>
          {winner && (
            <Text kind="heading" tone="ball">
              {winner.title}: {winner.names}
            </Text>
          )}
          <Pill label={SEASON_CLOSED_TEXT} />
        </Row>
      )}
    </Hero>
  );
}

/** The table of `season`, or of all time when it is null. `onPick` is as for `pickSeason`. */
export function SeasonStandings({ seasons, season, onPick }) {
  const navigation = useNavigation();
  const standings = useStandings(season?.id ?? null);

  return (
    <>
      <SeasonHero
        season={season}
        table={standings.data}
        onPress={() => pickSeason(seasons, season?.id, onPick)}
      />
      <QueryView query={standings} blocks={2}>
        {(table) =>
          table.rows.length > 0 ? (
            <Section
              title="Table"
              action={shareAction('the table', <TableShare season={season} table={table} />)}
            >
              <StandingsTable rows={table.rows} columns={RECORD_COLUMNS} />
              <UndecidedNote {...table} />
            </Section>
          ) : (
            <EmptyState
              title="No standings yet"
              text="The table fills in from the first completed set."
            >
              {season?.status !== 'closed' && (
                <Button label="Record a match" onPress={() => navigation.navigate('RecordMatch')} />
              )}
            </EmptyState>
          )
        }
      </QueryView>
    </>
  );
}
