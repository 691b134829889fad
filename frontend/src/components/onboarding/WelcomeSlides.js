import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import clubhouse from '../../../assets/art/clubhouse.svg';
import scoreboard from '../../../assets/art/scoreboard.svg';
import trophy from '../../../assets/art/trophy.svg';
import { themedStyles, usePalette } from '../../styles/scheme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Row, Stack, Touchable, Text } from '../ui';

const SLIDES = [
  {
    art: clubhouse,
    title: 'Every match,\nkept in one book',
    text: 'Join your doubles group with a code, and keep its whole history together.',
  },
  {
    art: scoreboard,
    title: 'Scores in seconds,\nsignal or not',
    text: 'Tap in a result between sets. It sends itself when you’re back in range.',
  },
  {
    art: trophy,
    title: 'Ratings that\nshow their working',
    text: 'Follow the table all season, and see why every point moved.',
  },
];

export function WelcomeArtwork({ art = clubhouse }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette.skyTop, palette.skyBottom]}
      locations={[0, 0.6]}
      style={styles.sky}
    >
      <Image source={art} accessibilityLabel="" contentFit="cover" style={styles.art} />
    </LinearGradient>
  );
}

export function WelcomeSlides() {
  const styles = useStyles();
  const pager = useRef(null);
  const [width, setWidth] = useState(0);
  const [current, setCurrent] = useState(0);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {SLIDES.map(({ art, title, text }) => (
          <View key={title} style={[styles.slide, { width: width || '100%' }]}>
            <WelcomeArtwork art={art} />
            <Stack gap="sm" style={styles.words}>
              <Text kind="display" heading centred>
                {title}
              </Text>
              <Text tone="muted" centred>
                {text}
              </Text>
            </Stack>
          </View>
        ))}
      </ScrollView>
      <Row gap="none" style={styles.dots}>
        {SLIDES.map((_, index) => (
          <Touchable
            key={index}
            label={`Slide ${index + 1} of ${SLIDES.length}`}
            aria-current={index === current}
            onPress={() => pager.current.scrollTo({ x: index * width })}
          >
            <View style={[styles.dot, index === current && styles.dotOn]} />
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flexGrow: 1 },
  slide: { flexGrow: 1 },
  sky: { flexGrow: 1, minHeight: 150 },
  art: { position: 'absolute', width: '100%', height: '100%' },
  words: { paddingTop: SPACE.xl, paddingHorizontal: SPACE.xl },
  dots: { alignSelf: 'center' },
  dot: {
    width: 8,
    height: 8,
    alignSelf: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.muted,
    opacity: 0.4,
  },
  dotOn: { width: 24, backgroundColor: palette.action, opacity: 1 },
}));
