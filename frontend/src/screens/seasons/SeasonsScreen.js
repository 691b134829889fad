import { latestSeasonsFirst, seasonPhase } from '@doubles/rules';
import { Page } from '../../components/layout/Page';
import { Button, Card, EmptyState, ListItem, QueryView, Pill } from '../../components/ui';
import { useSeasons } from '../../hooks/seasons/queries';
import { useToday } from '../../hooks/useToday';
import { spanText } from '../../utils/dayText';

const PHASES = {
  upcoming: { label: 'Upcoming' },
  open: { label: 'Open', tone: 'gain' },
  ended: { label: 'Ended' },
  closed: { label: 'Closed' },
};

function SeasonItem({ season, onPress }) {
  const phase = PHASES[seasonPhase(season, useToday())];
  return (
    <ListItem
      title={season.name}
      detail={spanText(season)}
      accessibilityLabel={`${season.name}, ${spanText(season)}, ${phase.label}`}
      onPress={onPress}
    >
      <Pill {...phase} />
    </ListItem>
  );
}

export function SeasonsScreen({ navigation }) {
  const open = (seasonId) => () => navigation.navigate('SeasonForm', { seasonId });
  return (
    <Page title="Seasons" footer={<Button icon="add" label="New season" onPress={open('new')} />}>
      <QueryView query={useSeasons()} blocks={1}>
        {(seasons) =>
          seasons.length === 0 ? (
            <EmptyState title="No seasons" text="Start one to give its matches their own table." />
          ) : (
            <Card list>
              {latestSeasonsFirst(seasons).map((season) => (
                <SeasonItem key={season.id} season={season} onPress={open(season.id)} />
              ))}
            </Card>
          )
        }
      </QueryView>
    </Page>
  );
}
