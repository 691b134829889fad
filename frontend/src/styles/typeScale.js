import { PixelRatio, Platform } from 'react-native';
import { TITLE_FONT } from './tokens';

// Phones scale points with the system's text size; browsers do so only for rem.
const scaled = (points) => (Platform.OS === 'web' ? `${points / 16}rem` : points);

/** A length that grows with the text size, for a box that has to fit some text. */
export const textRoom = (points) =>
  scaled(points * (Platform.OS === 'web' ? 1 : PixelRatio.getFontScale()));

const sized = (size, line, rest) => ({ fontSize: scaled(size), lineHeight: scaled(line), ...rest });

const serif = { fontFamily: Platform.select({ web: `${TITLE_FONT}, serif`, default: TITLE_FONT }) };
const figures = { fontVariant: ['tabular-nums'] };

export const TYPE_SCALE = {
  display: sized(28, 34, serif),
  title: sized(22, 28, serif),
  heading: sized(18, 24, serif),
  code: sized(28, 34, { fontWeight: '600', letterSpacing: 4, ...figures }),
  score: sized(18, 24, figures),
  body: sized(16, 22),
  small: sized(14, 20),
  caption: sized(12, 16),
  eyebrow: sized(12, 16, { fontWeight: '600', letterSpacing: 0.9, textTransform: 'uppercase' }),
};
