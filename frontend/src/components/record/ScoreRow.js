import { useWindowDimensions, View } from 'react-native';
import { themedStyles } from '../../styles/scheme';
import { RADIUS, SPACE, TOUCH } from '../../styles/tokens';
import { Stack, Touchable, Text } from '../ui';

const EIGHT_ACROSS = 8 * TOUCH + 2 * SPACE.lg + 2;

/** The numbers below `count`, of which one is a team's score. `accessibilityLabel` names the row. */
export function ScoreRow({ team, accessibilityLabel, count, value, onChange }) {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < EIGHT_ACROSS;
  return (
    <Stack gap="xs">
      <Text kind="small" tone="muted" strong numberOfLines={1}>
        {team}
      </Text>
      <View role="radiogroup" aria-label={accessibilityLabel} style={styles.row}>
        {Array.from({ length: count }, (_, score) => (
          <Touchable
            key={score}
            role="radio"
            label={`${accessibilityLabel}: ${score}`}
            aria-checked={score === value}
            onPress={() => onChange(score)}
            style={[isNarrow ? styles.quarter : styles.eighth, score === value && styles.on]}
          >
            <Text
              kind="score"
              tone={score === value ? 'onAction' : 'text'}
              strong={score === value}
              centred
            >
              {score}
            </Text>
          </Touchable>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  // A shade under the exact share, so that rounding never pushes the last one onto the next line.
  eighth: { flexBasis: '12.4%', flexGrow: 1, minHeight: 48 },
  quarter: { flexBasis: '24.9%', flexGrow: 1 },
  on: { borderRadius: RADIUS.control - 1, backgroundColor: palette.action },
}));
