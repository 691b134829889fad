import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import courtCorner from '../../../assets/art/court-corner.svg';
import { themedStyles, usePalette } from '../../styles/scheme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { textRoom } from '../../styles/typeScale';
import { Artwork } from './Artwork';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';
import { Text } from './Text';

const roomFor = (label) => ({ flexBasis: textRoom(Math.max(6, label.length) * 9.5 + 14) });

/**
 * The dark card at the top of a screen. `stats` is up to three `{ label, value }`, and `picker`,
 * `{ label, onPress }`, makes the title a control. `art` names an `Artwork` scene to open with.
 */
export function Hero({ art, leading, eyebrow, title, picker, stats, centred, children }) {
  const styles = useStyles();
  const palette = usePalette();
  const heading = (
    <Text kind="title" tone="heroText" centred={centred}>
      {title}
    </Text>
  );
  return (
    <LinearGradient
      colors={[palette.hero, art ? palette.hero : palette.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      {art ? (
        <Artwork name={art} style={styles.scene} />
      ) : (
        <Image source={courtCorner} accessibilityLabel="" style={styles.corner} />
      )}
      <Row gap="md" style={!art && (centred ? styles.centredHead : styles.head)}>
        {leading}
        <Stack gap="xs" grow>
          <Text kind="eyebrow" tone="heroMuted" centred={centred}>
            {eyebrow}
          </Text>
          {picker ? (
            <Touchable {...picker} style={styles.picker}>
              {heading}
              <Icon name="expand" size={20} tone="heroText" />
            </Touchable>
          ) : (
            heading
          )}
        </Stack>
      </Row>
      {children}
      {stats && (
        <Row wrap style={styles.tiles}>
          {stats.map(({ label, value }) => (
            <Stack key={label} gap="none" accessible style={[styles.tile, roomFor(label)]}>
              <Text kind="eyebrow" tone="heroMuted">
                {label}
              </Text>
              <Text kind="heading" tone="heroText" numberOfLines={1}>
                {value}
              </Text>
            </Stack>
          ))}
        </Row>
      )}
    </LinearGradient>
  );
}

const useStyles = themedStyles((palette) => ({
  hero: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.hero, overflow: 'hidden' },
  scene: { marginTop: -SPACE.lg, marginHorizontal: -SPACE.lg },
  corner: { position: 'absolute', top: 0, right: 0, width: 200, height: 150 },
  // Clear of the ball in the corner.
  head: { paddingRight: 40, paddingTop: SPACE.xs },
  centredHead: { paddingHorizontal: 40, paddingTop: SPACE.xs },
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    marginVertical: -SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: 10,
    paddingLeft: 10,
    paddingRight: 4,
    gap: 2,
    borderRadius: RADIUS.control,
    backgroundColor: palette.heroTile,
  },
}));
