import { Page } from '../../components/layout/Page';
import { Button, Card, ListItem, QueryView, Pill } from '../../components/ui';
import { useSeasons } from '../../hooks/seasons/queries';
import { spanText } from '../../utils/dayText';

const STATUSES = { open: { label: 'Open', tone: 'gain' }, closed: { label: 'Closed' } };

const latestFirst = (a, b) => b.startDate.localeCompare(a.startDate);

export function SeasonsScreen({ navigation }) {
  const open = (seasonId) => () => navigation.navigate('SeasonForm', { seasonId });
  return (
    <Page title="Seasons" footer={<Button icon="add" label="New season" onPress={open('new')} />}>
      <QueryView query={useSeasons()} blocks={1}>
        {(seasons) => (
          <Card list>
            {[...seasons].sort(latestFirst).map((season) => (
              <ListItem
                key={season.id}
                title={season.name}
                detail={spanText(season)}
                accessibilityLabel={`${season.name}, ${spanText(season)}, ${season.status}`}
                onPress={open(season.id)}
              >
                <Pill {...STATUSES[season.status]} />
              </ListItem>
            ))}
          </Card>
        )}
      </QueryView>
    </Page>
  );
}
