import { PixelRatio, Platform, useWindowDimensions } from 'react-native';
import { TITLE_FONT } from './tokens';

const isWeb = Platform.OS === 'web';

/** How much larger than standard the player has set their phone's or browser's text. */
const TEXT_SCALE = isWeb
  ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
  : PixelRatio.getFontScale();

/** A length that grows with the text size, for a box that has to fit some text. */
export const textRoom = (points) => points * TEXT_SCALE;

/** False on a narrow phone or with large text, where names need the space that faces would take. */
export const useIsRoomy = () => useWindowDimensions().width >= textRoom(360);

// Phones enlarge text by themselves.
const scaled = (points) => (isWeb ? textRoom(points) : points);

const sized = (size, line, rest) => ({ fontSize: scaled(size), lineHeight: scaled(line), ...rest });

export const SERIF = {
  fontFamily: Platform.select({ web: `${TITLE_FONT}, serif`, default: TITLE_FONT }),
};
const figures = { fontVariant: ['tabular-nums'] };

export const TYPE_SCALE = {
  display: sized(28, 34, SERIF),
  title: sized(22, 28, SERIF),
  heading: sized(18, 24, SERIF),
  code: sized(28, 34, { fontWeight: '600', letterSpacing: 4, ...figures }),
  score: sized(18, 24, figures),
  body: sized(16, 22),
  small: sized(14, 20),
  caption: sized(12, 16),
  eyebrow: sized(12, 16, { fontWeight: '600', letterSpacing: 0.9, textTransform: 'uppercase' }),
};
