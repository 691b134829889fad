import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { TOUCH } from '../../styles/tokens';
import { shieldTap } from './TapShield';

const isWeb = Platform.OS === 'web';

/**
 * The base of every control: labelled, big enough for a thumb, visibly pressed, and pressed once by a
 * double tap. Voice control needs a label to hold the words on show, so a control with more than
 * that sets `content`:
 *
 *   "words"    a browser names it by all the text in it
 *   "figures"  scores or columns that make no sense read in order, so `label` stands in for them
 */
export function Touchable({
  label,
  content,
  role = 'button',
  disabled,
  onPress,
  style,
  children,
  ...rest
}) {
  function press(event) {
    shieldTap(event);
    onPress();
  }

  // A browser presses only a button with Space.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={isWeb && content ? undefined : label}
      disabled={disabled}
      onPress={press}
      onKeyDown={isWeb && role !== 'button' ? pressOnSpace : undefined}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    >
      {isWeb && content === 'figures' ? (
        <View role="img" aria-label={label} style={styles.unboxed}>
          {children}
        </View>
      ) : (
        children
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
  unboxed: { display: 'contents' },
});
