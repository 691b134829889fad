import { View } from 'react-native';
import { themedStyles } from '../../styles/scheme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Touchable } from './Touchable';
import { Text } from './Text';

/** One choice out of a few `options`, each `{ value, label }`. */
export function Segmented({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isOn}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isOn && styles.on]}
          >
            <Text kind="small" tone={isOn ? 'onAction' : 'muted'} strong centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    padding: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  segment: { flexGrow: 1, paddingHorizontal: SPACE.md, borderRadius: RADIUS.control - 3 },
  on: { backgroundColor: palette.action },
}));
