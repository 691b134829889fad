import { fromTenths, ratingText, STARTING_TENTHS } from '@doubles/rules';
import { Page } from '../../components/layout/Page';
import { PlayerList } from '../../components/players/PlayerList';
import { RatingChart } from '../../components/players/RatingChart';
import { RecentForm } from '../../components/players/RecentForm';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  Hero,
  ListItem,
  QueryView,
  Row,
  Section,
  Text,
} from '../../components/ui';
import { usePlayerProfile } from '../../hooks/stats/queries';
import { useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { recordText } from '../../utils/numberText';

const START = { playedOn: null, rating: fromTenths(STARTING_TENTHS) };

function standingText({ active, guest, role }) {
  if (!active) return 'No longer playing';
  if (guest) return 'Guest';
  return role === 'admin' ? 'Admin' : 'Member';
}

function Figures({ profile: { stats, history, form, partners }, onPartner }) {
  const roster = useRoster();
  if (stats.played === 0)
    return (
      <EmptyState title="No results yet" text="Figures appear after the first completed set." />
    );

  const totals = {
    'Matches played': stats.played,
    'Sets won–lost': recordText({ won: stats.setsWon, lost: stats.setsLost }),
    'Games won–lost': recordText({ won: stats.gamesWon, lost: stats.gamesLost }),
  };
  return (
    <>
      {history.length > 0 && (
        <Section title="Rating history">
          <RatingChart points={[START, ...history]} />
        </Section>
      )}
      <Section title="Recent form">
        <RecentForm form={form} />
      </Section>
      <Section title="Completed sets">
        <Card list>
          {Object.entries(totals).map(([title, value]) => (
            <ListItem key={title} title={title}>
              <Text strong>{value}</Text>
            </ListItem>
          ))}
        </Card>
      </Section>
      <Section title="Partners">
        <PlayerList
          players={partners.map((record) => ({ ...roster.get(record.playerId), record }))}
          detail={({ record }) => `Won ${record.won}, lost ${record.lost} together`}
          onPick={onPartner}
        />
      </Section>
    </>
  );
}

export function PlayerScreen({ navigation, route }) {
  const myId = useMe().id;
  const player = useRoster().get(route.params.playerId);
  const query = usePlayerProfile(player.id);
  const stats = query.data?.stats;
  const compare = (playerB) =>
    navigation.push('HeadToHead', {
      playerA: player.id,
      ...(playerB !== player.id && { playerB }),
    });

  if (query.error?.status === 404) {
    return (
      <Page title="Player">
        <EmptyState title="Player not found" text="They may be in another of your groups." />
      </Page>
    );
  }

  return (
    <Page
      title="Player"
      action={
        player.id === myId && {
          label: 'Edit profile',
          onPress: () => navigation.navigate('EditProfile'),
        }
      }
    >
      <Hero
        leading={<Avatar player={player} size={52} />}
        eyebrow={standingText(player)}
        title={player.label}
        stats={[
          { label: 'Rating', value: ratingText(player.rating) },
          { label: 'Win %', value: stats?.winPercent ?? '–' },
          { label: 'Won–lost', value: stats ? recordText(stats) : '–' },
        ]}
      />
      <Row wrap>
        <Button
          grow
          kind="secondary"
          icon="people"
          label="Head-to-head"
          onPress={() => compare(myId)}
        />
        <Button
          grow
          kind="secondary"
          icon="matches"
          label="Matches"
          onPress={() =>
            navigation.popTo('Home', { screen: 'Matches', params: { playerId: player.id } })
          }
        />
      </Row>
      <QueryView query={query}>
        {(profile) => <Figures profile={profile} onPartner={({ id }) => compare(id)} />}
      </QueryView>
    </Page>
  );
}
