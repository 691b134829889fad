import { ActivityIndicator } from 'react-native';
import { themedStyles, usePalette } from '../../styles/scheme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Text } from './Text';

const TONES = {
  primary: 'onAction',
  secondary: 'action',
  danger: 'loss',
  link: 'action',
  dangerLink: 'loss',
};

/** `kind` is a key of TONES. `accessibilityLabel` replaces the label for screen readers. */
export function Button({
  label,
  accessibilityLabel,
  kind = 'primary',
  icon,
  isBusy,
  disabled,
  grow,
  onPress,
}) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[kind], grow && styles.grow]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text kind={kind === 'primary' ? 'body' : 'small'} tone={tone} strong centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, tone, size = 22, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={useStyles().button}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => {
  const box = {
    minHeight: 48,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  };
  const outlined = {
    ...box,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.line,
  };
  return {
    button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%' },
    grow: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
    primary: { ...box, minHeight: 50, backgroundColor: palette.action },
    secondary: outlined,
    danger: outlined,
  };
});
