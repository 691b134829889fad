import { StyleSheet, View } from 'react-native';

const isCalm = matchMedia('(prefers-reduced-motion: reduce)').matches;

export const GestureRoot = ({ children }) => <View style={styles.root}>{children}</View>;

export const Pulse = ({ style, ...rest }) => (
  <View style={[style, !isCalm && styles.pulse]} {...rest} />
);

export function BottomSheet({ handle, style, children }) {
  return (
    <View style={[style, !isCalm && styles.rise]}>
      {handle}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  pulse: {
    animationKeyframes: { to: { opacity: 0.45 } },
    animationDuration: '800ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
  rise: {
    animationKeyframes: { from: { transform: 'translateY(32px)' } },
    animationDuration: '120ms',
  },
});
