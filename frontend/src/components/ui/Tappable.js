import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../../styles/tokens';

/** The base of every control: labelled, big enough for a thumb, and visibly pressed. */
export function Tappable({ label, role = 'button', disabled, onPress, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
