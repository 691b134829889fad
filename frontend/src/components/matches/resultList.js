import { StyleSheet } from 'react-native';
import { errorMessageOf } from '../../utils/errors';
import { SPACE } from '../../styles/tokens';
import { Notice, Skeleton, Stack } from '../ui';
import { ResultCard } from './ResultCard';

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

const plainCard = (match) => <ResultCard match={match} />;

/** A Page's `list` of `matches`. With an infinite `query`, it fetches more as the end comes near. */
export const resultList = ({ matches, query, draw = plainCard, firstScreen = 3 }) => ({
  data: matches,
  initialNumToRender: firstScreen,
  windowSize: 7,
  renderItem: ({ item, index }) => (
    <Stack gap="sm" style={styles.item}>
      {draw(item, index)}
    </Stack>
  ),
  ...(query && {
    onEndReachedThreshold: 3,
    onEndReached: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
    ListFooterComponent: <ListEnd query={query} />,
  }),
});

const styles = StyleSheet.create({ item: { paddingTop: SPACE.sm } });
