import { SEASON_CLOSED_TEXT, seasonToShow } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStandings } from '../../hooks/stats/queries';
import { useRoster } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { spanText } from '../../utils/dayText';
import { firstName } from '../../utils/roster';
import { Button, EmptyState, Hero, QueryView, Pill, Row } from '../ui';
import { RECORD_COLUMNS } from './columns';
import { pickSeason } from './pickSeason';
import { StandingsTable } from './StandingsTable';

function leaderText(rows, roster) {
  const leaders = rows.filter((row) => row.rank === 1);
  if (leaders.length === 0) return '–';
  return leaders.length === 1
    ? firstName(roster.get(leaders[0].playerId))
    : `${leaders.length} level`;
}

export function SeasonStandings({ seasons }) {
  const navigation = useNavigation();
  const roster = useRoster();
  const today = useToday();
  const [pickedId, setPickedId] = useState(undefined);
  const season =
    pickedId === undefined
      ? seasonToShow(seasons, today)
      : seasons.find(({ id }) => id === pickedId);
  const standings = useStandings(season?.id ?? null);
  const { rows = [], matchCount = '–' } = standings.data ?? {};
  const title = season?.name ?? 'All time';

  return (
    <>
      <Hero
        eyebrow={season ? spanText(season) : 'Every match'}
        title={title}
        picker={{
          label: `Season: ${title}`,
          onPress: () => pickSeason(seasons, season?.id, setPickedId),
        }}
        stats={[
          { label: 'Leader', value: leaderText(rows, roster) },
          { label: 'Matches', value: matchCount },
          { label: 'Players', value: standings.data ? rows.length : '–' },
        ]}
      >
        {season?.status === 'closed' && (
          <Row>
            <Pill label={SEASON_CLOSED_TEXT} />
          </Row>
        )}
      </Hero>
      <QueryView query={standings} blocks={2}>
        {() =>
          rows.length > 0 ? (
            <StandingsTable rows={rows} columns={RECORD_COLUMNS} />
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
