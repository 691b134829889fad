import { StyleSheet } from 'react-native';
import { Page } from '../../components/layout/Page';
import { HeldNotice } from '../../components/matches/HeldNotice';
import { ResultCard } from '../../components/matches/ResultCard';
import { pickPlayer } from '../../components/players/pickPlayer';
import { pickSeason } from '../../components/standings/pickSeason';
import {
  Button,
  Chip,
  EmptyState,
  QueryView,
  Notice,
  Row,
  Skeleton,
  Stack,
  Text,
} from '../../components/ui';
import { useSeasons } from '../../hooks/seasons/queries';
import { useMatchList } from '../../hooks/matches/queries';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { SPACE } from '../../styles/tokens';
import { dayText } from '../../utils/dayText';
import { errorMessageOf } from '../../utils/errors';
import { byLabel } from '../../utils/roster';

function ListEnd({ query }) {
  if (!query.isFetchingNextPage && !query.isFetchNextPageError) return null;
  return (
    <Stack style={styles.item}>
      {query.isFetchNextPageError ? (
        <Notice
          text={errorMessageOf(query.error)}
          action={{ label: 'Load earlier matches', onPress: query.fetchNextPage }}
        />
      ) : (
        <Skeleton blocks={1} />
      )}
    </Stack>
  );
}

export function MatchesTab({ navigation, route }) {
  const today = useToday();
  const groupId = useGroup().id;
  const { players } = useRoster();
  const seasons = useSeasons().data ?? [];
  // Looked up, so that a filter left over from another group falls away.
  const player = players.find(({ id }) => id === route.params?.playerId);
  const season = seasons.find(({ id }) => id === route.params?.seasonId);
  const { query, matches, isPartial } = useMatchList({
    playerId: player?.id,
    seasonId: season?.id,
  });

  const choosePlayer = () =>
    pickPlayer({
      title: 'Matches of',
      groupId,
      players: [...players].sort(byLabel),
      noneLabel: 'All players',
      onPick: (picked) => navigation.setParams({ playerId: picked?.id }),
    });
  const chooseSeason = () =>
    pickSeason(seasons, season?.id, (id) => navigation.setParams({ seasonId: id ?? undefined }));

  const empty =
    player || season ? (
      <EmptyState title="No matches here" text="None fit this player and season.">
        <Button
          kind="secondary"
          label="Show all matches"
          onPress={() => navigation.setParams({ playerId: undefined, seasonId: undefined })}
        />
      </EmptyState>
    ) : (
      <EmptyState
        title="No matches yet"
        text="Every result goes into this scorebook, newest first."
      >
        <Button label="Record a match" onPress={() => navigation.navigate('RecordMatch')} />
      </EmptyState>
    );

  const list = {
    data: matches,
    initialNumToRender: 7,
    windowSize: 7,
    onEndReachedThreshold: 3,
    onEndReached: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
    renderItem: ({ item, index }) => (
      <Stack gap="sm" style={styles.item}>
        {item.playedOn !== matches[index - 1]?.playedOn && (
          <Text kind="heading" heading style={styles.day}>
            {dayText(item.playedOn, today)}
          </Text>
        )}
        <ResultCard match={item} withoutDay />
      </Stack>
    ),
    ListEmptyComponent: (
      <Stack style={styles.item}>
        <QueryView query={query}>{() => empty}</QueryView>
      </Stack>
    ),
    ListFooterComponent: <ListEnd query={query} />,
  };

  return (
    <Page list={list}>
      <Row wrap>
        <Chip
          icon="person"
          opens
          label={player?.label ?? 'All players'}
          accessibilityLabel={`Player: ${player?.label ?? 'All players'}`}
          onPress={choosePlayer}
        />
        <Chip
          icon="calendar"
          opens
          label={season?.name ?? 'All time'}
          accessibilityLabel={`Season: ${season?.name ?? 'All time'}`}
          onPress={chooseSeason}
        />
      </Row>
      <HeldNotice />
      {isPartial && (
        <Notice text="The server can’t be reached, so these are only the matches stored on this device. There may be more." />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: SPACE.sm }, day: { paddingTop: SPACE.sm } });
