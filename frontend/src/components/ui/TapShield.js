import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// The second tap of a double tap would land on whatever the first one put there, before it is seen.
const DOUBLE_TAP_MS = 400;
// Wider than a finger wanders, and short of the middle of the next control.
const SIZE = 56;

const useLastTap = create(() => ({ tap: null }));

/** Covers the spot of a press for a moment. One from a keyboard has no spot. */
export function shieldTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX || pageY) useLastTap.setState({ tap: { left: pageX, top: pageY } });
}

/** Draw it last, in whichever layer is on top. */
export function TapShield() {
  const tap = useLastTap((state) => state.tap);
  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => useLastTap.setState({ tap: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  return tap && <View aria-hidden collapsable={false} style={[styles.shield, tap]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: SIZE, height: SIZE, margin: -SIZE / 2 },
});
