import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens';

/** Children one above another; `gap` names a step of the spacing scale. */
export function Stack({ gap = 'md', grow, style, ...rest }) {
  return <View style={[styles[gap], grow && styles.grow, style]} {...rest} />;
}

/** Children side by side. `spread` pushes them apart, and `wrap` lets them run on. */
export function Row({ gap = 'sm', spread, wrap, grow, style, ...rest }) {
  return (
    <View
      style={[
        styles.row,
        styles[gap],
        spread && styles.spread,
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
