import { StyleSheet, Text, View } from 'react-native';
import { useGroup } from '../../hooks/useGroup';
import { PALETTES } from '../../styles/tokens';
import { SERIF } from '../../styles/typeScale';
import { Artwork } from '../ui';

// A poster is the same from every phone, whatever its width, theme and text size.

export const INK = PALETTES.light;
const WIDTH = { roomy: 400, dense: 480 };
const MARGIN = 14;

/** The width left for a poster's contents. */
export const bodyWidth = (isDense) => WIDTH[isDense ? 'dense' : 'roomy'] - 2 * MARGIN;

export function PosterText({ size = 15, tone = 'text', serif, strong, style, ...rest }) {
  return (
    <Text
      dir="ltr"
      allowFontScaling={false}
      style={[
        styles.text,
        { fontSize: size, lineHeight: Math.round(size * 1.25), color: INK[tone] },
        serif && SERIF,
        strong && styles.strong,
        style,
      ]}
      {...rest}
    />
  );
}

/**
 * The frame of a picture for the group chat. `honours` are `{ title, text }` lines under the title.
 * `isDense` is wider, with a small scene, so that a long list stays a shape that chats show whole.
 * `onReady` is called once the scene has loaded.
 */
export function Poster({
  ref,
  art,
  title,
  detail,
  honours = [],
  footnote,
  isDense,
  onReady,
  children,
}) {
  const scene = (
    <Artwork name={art} loading="eager" onLoadEnd={onReady} style={isDense && styles.vignette} />
  );
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.poster, { width: WIDTH[isDense ? 'dense' : 'roomy'] }]}
    >
      {!isDense && scene}
      <View style={styles.head}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <PosterText size={13} tone="heroMuted" strong style={styles.group}>
              {useGroup().name}
            </PosterText>
            <PosterText size={25} tone="heroText" serif>
              {title}
            </PosterText>
            {Boolean(detail) && (
              <PosterText size={14} tone="heroMuted">
                {detail}
              </PosterText>
            )}
          </View>
          {isDense && scene}
        </View>
        {honours.filter(Boolean).map((honour) => (
          <PosterText key={honour.title} tone="heroMuted">
            {honour.title}:{' '}
            <PosterText tone="ball" strong>
              {honour.text}
            </PosterText>
          </PosterText>
        ))}
      </View>
      <View style={styles.body}>
        {children}
        <View style={styles.foot}>
          <PosterText size={12} tone="muted" style={styles.titles}>
            {footnote}
          </PosterText>
          <PosterText size={12} tone="action" serif>
            Doubles Tennis Tracker
          </PosterText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  strong: { fontWeight: '700' },
  poster: { backgroundColor: INK.hero },
  head: { gap: 3, padding: MARGIN, paddingTop: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingBottom: 2 },
  titles: { flex: 1 },
  group: { textTransform: 'uppercase' },
  vignette: { width: 200, borderRadius: 10, overflow: 'hidden' },
  body: { gap: 10, padding: MARGIN, paddingBottom: 10, backgroundColor: INK.page },
  foot: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
});
