import { themedStyles } from '../../styles/scheme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { textRoom } from '../../styles/typeScale';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Text } from './Text';

/** A small rounded control. Give `isOn` only to one that toggles; `opens` adds a chevron. */
export function Chip({ label, accessibilityLabel, icon, leading, isOn, opens, onPress }) {
  const styles = useStyles();
  const tone = isOn ? 'onAction' : 'text';
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      {...(isOn !== undefined && { role: 'checkbox', 'aria-checked': isOn })}
      onPress={onPress}
      style={[styles.chip, isOn && styles.on]}
    >
      {leading ?? (icon && <Icon name={icon} size={15} tone={tone} />)}
      <Text kind="small" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      {opens && <Icon name="expand" size={15} tone={tone} />}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: Math.min(textRoom(200), 288),
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  on: { backgroundColor: palette.action, borderColor: palette.action },
}));
