import { StyleSheet, View } from 'react-native';
import { INK } from './Poster';

const GAP = 8;
const PADDING = 8;

/** The width of a line in one of `count` columns that share `width`. */
export const lineWidth = (width, count) => (width - GAP * (count - 1)) / count - 2 * (PADDING + 1);

/** Ruled lines of `draw(item)`, read down each of `count` columns in turn. */
export function PosterColumns({ items, count = 1, spacing = 4, draw }) {
  const length = Math.ceil(items.length / count);
  const columns = Array.from({ length: count }, (_, index) =>
    items.slice(index * length, (index + 1) * length),
  );
  return (
    <View style={styles.columns}>
      {columns.map((column, index) => (
        <View key={index} style={styles.column}>
          {column.map((item, at) => (
            <View
              key={at}
              style={[styles.line, { paddingVertical: spacing }, at > 0 && styles.ruled]}
            >
              {draw(item)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  column: {
    flex: 1,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: INK.line,
    backgroundColor: INK.card,
  },
  line: { paddingHorizontal: PADDING },
  ruled: { borderTopWidth: 1, borderTopColor: INK.line },
});
