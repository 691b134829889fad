import { themedStyles } from '../../styles/scheme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

/** `list` suits ListItems, and `flush` drops the padding. With `onPress` it needs a `label`. */
export function Card({ list, flush, label, onPress, style, ...rest }) {
  const styles = useStyles();
  const look = [styles.card, list && styles.list, flush && styles.flush, style];
  return onPress ? (
    <Touchable label={label} content="figures" onPress={onPress} style={look} {...rest} />
  ) : (
    <Stack style={look} {...rest} />
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  list: { gap: 0, paddingVertical: SPACE.xs },
  flush: { gap: 0, paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
}));
