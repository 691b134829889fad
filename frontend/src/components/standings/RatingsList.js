import { ratingRanksOf } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useRoster } from '../../hooks/useGroup';
import { Button, Section, Text } from '../ui';
import { StandingsTable } from './StandingsTable';
import { MATCH_COUNT, RATING_RANK } from './columns';

/** Every active player by current rating, and below them those whose rating has never moved. */
export function RatingsList() {
  const navigation = useNavigation();
  const rows = ratingRanksOf(
    useRoster()
      .players.filter((player) => player.active)
      .map(({ id, rating, matchCount, ratedCount }) => ({
        playerId: id,
        rating,
        matchCount,
        ratedCount,
      })),
  );
  const ranked = rows.filter(({ rank }) => rank !== null);
  const unranked = rows.slice(ranked.length);

  return (
    <>
      {ranked.length > 0 && (
        <StandingsTable rows={ranked} rankColumn={RATING_RANK} columns={[MATCH_COUNT]} />
      )}
      {unranked.length > 0 && (
        <Section title="Unranked">
          <Text kind="small" tone="muted">
            A player is ranked after their first win or loss.
          </Text>
          <StandingsTable rows={unranked} rankColumn={null} columns={[MATCH_COUNT]} />
        </Section>
      )}
      <Button
        kind="secondary"
        icon="people"
        label="Head-to-head"
        onPress={() => navigation.navigate('HeadToHead')}
      />
    </>
  );
}
