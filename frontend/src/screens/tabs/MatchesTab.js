import { StyleSheet } from 'react-native';
import { Page } from '../../components/layout/Page';
import { DayHeading } from '../../components/matches/DayHeading';
import { HeldNotice } from '../../components/matches/HeldNotice';
import { ResultCard } from '../../components/matches/ResultCard';
import { resultList } from '../../components/matches/resultList';
import { pickPlayer } from '../../components/players/pickPlayer';
import { pickSeason } from '../../components/standings/pickSeason';
import { Button, Chip, EmptyState, QueryView, Notice, Row, Stack } from '../../components/ui';
import { useSeasons } from '../../hooks/seasons/queries';
import { useMatchList } from '../../hooks/matches/queries';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { SPACE } from '../../styles/tokens';
import { byLabel } from '../../utils/roster';

export function MatchesTab({ navigation, route }) {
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
    ...resultList({
      matches,
      query,
      firstScreen: 7,
      draw: (match, index) => (
        <>
          {match.playedOn !== matches[index - 1]?.playedOn && <DayHeading day={match.playedOn} />}
          <ResultCard match={match} withoutDay />
        </>
      ),
    }),
    ListEmptyComponent: (
      <Stack style={styles.empty}>
        <QueryView query={query}>{() => empty}</QueryView>
      </Stack>
    ),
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

const styles = StyleSheet.create({ empty: { paddingTop: SPACE.sm } });
