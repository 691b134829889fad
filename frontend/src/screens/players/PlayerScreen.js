import { ratingText } from '@doubles/rules';
import { ProfileClaim } from '../../components/claims/ProfileClaim';
import { Page } from '../../components/layout/Page';
import { ProfileFigures } from '../../components/players/ProfileFigures';
import { useHeroName } from '../../hooks/players/useHeroName';
import { Avatar, Button, EmptyState, Hero, QueryView, Row, Text } from '../../components/ui';
import { usePlayerProfile } from '../../hooks/stats/queries';
import { useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { useIsRoomy } from '../../styles/typeScale';
import { recordText } from '../../utils/numberText';

const FACE_AND_BALL = 104;

function standingText({ active, guest, role }) {
  if (!active) return 'No longer playing';
  if (guest) return 'Guest';
  return role === 'admin' ? 'Admin' : 'Member';
}

export function PlayerScreen({ navigation, route }) {
  const myId = useMe().id;
  const player = useRoster().get(route.params.playerId);
  const query = usePlayerProfile(player.id);
  const title = useHeroName(FACE_AND_BALL)(player);
  const isRoomy = useIsRoomy();
  const stats = query.data?.stats;
  const compare = (playerB, as) =>
    navigation.push('HeadToHead', {
      playerA: player.id,
      ...(playerB !== player.id && { playerB }),
      ...(as && { as }),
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
        eyebrow={standingText(player) + (player.ratedCount === 0 ? ' · Unranked' : '')}
        title={title}
        stats={[
          { label: 'Rating', value: ratingText(player.rating) },
          { label: 'Win %', value: stats?.winPercent ?? '–' },
          { label: 'Won–lost', value: stats ? recordText(stats) : '–' },
        ]}
      >
        {title !== player.label && (
          <Text kind="small" tone="heroMuted">
            {player.label}
          </Text>
        )}
      </Hero>
      <Row wrap>
        <Button
          grow
          kind="secondary"
          icon={isRoomy && 'people'}
          label="Head-to-head"
          onPress={() => compare(myId)}
        />
        <Button
          grow
          kind="secondary"
          icon={isRoomy && 'matches'}
          label="Matches"
          onPress={() =>
            navigation.popTo('Home', { screen: 'Matches', params: { playerId: player.id } })
          }
        />
      </Row>
      <ProfileClaim player={player} />
      <QueryView query={query}>
        {(profile) => <ProfileFigures profile={profile} onCompare={compare} />}
      </QueryView>
    </Page>
  );
}
