import { useNavigation } from '@react-navigation/native';
import { useRoster } from '../../hooks/useGroup';
import { Button } from '../ui';
import { StandingsTable } from './StandingsTable';
import { MATCH_COUNT, RATING_RANK } from './columns';

/** Every active player by current rating, whether or not they have played yet. */
export function RatingsList() {
  const navigation = useNavigation();
  const ranked = useRoster()
    .players.filter((player) => player.active)
    .sort((a, b) => b.rating - a.rating);
  const ratings = ranked.map((player) => player.rating);
  const rows = ranked.map(({ id, rating, matchCount }) => ({
    playerId: id,
    rating,
    matchCount,
    rank: ratings.indexOf(rating) + 1,
  }));

  return (
    <>
      <StandingsTable rows={rows} rankColumn={RATING_RANK} columns={[MATCH_COUNT]} />
      <Button
        kind="secondary"
        icon="people"
        label="Head-to-head"
        onPress={() => navigation.navigate('HeadToHead')}
      />
    </>
  );
}
