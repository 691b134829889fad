import { Text as NativeText, StyleSheet } from 'react-native';
import { themedStyles } from '../../styles/scheme';
import { TYPE_SCALE } from '../../styles/typeScale';
import { wholeScores } from './wholeScores';

const HEADING_LEVELS = { display: 1, title: 1, heading: 2 };

/** `kind` names a step of the type scale, and `tone` a colour of the palette. */
export function Text({
  kind = 'body',
  tone = 'text',
  strong,
  centred,
  grow,
  heading,
  style,
  children,
  ...rest
}) {
  const tones = useTones();
  return (
    <NativeText
      // Browsers would turn a whole English sentence round if it began with an Arabic or Hebrew name.
      dir="ltr"
      {...(heading && { role: 'heading', 'aria-level': HEADING_LEVELS[kind] ?? 3 })}
      style={[
        styles[kind],
        tones[tone],
        strong && styles.strong,
        centred && styles.centred,
        grow ? styles.grow : styles.shrink,
        style,
      ]}
      {...rest}
    >
      {wholeScores(children)}
    </NativeText>
  );
}

const useTones = themedStyles((palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  strong: { fontWeight: '600' },
  centred: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
});
