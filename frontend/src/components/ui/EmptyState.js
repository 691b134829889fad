import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import racket from '../../../assets/art/racket.svg';
import { SPACE } from '../../styles/tokens';
import { Stack } from './Stack';
import { Text } from './Text';

/** A picture, a sentence, and as `children` the buttons for what to do next. */
export function EmptyState({ title, text, children }) {
  return (
    <Stack style={styles.frame}>
      <Image source={racket} accessibilityLabel="" style={styles.picture} />
      <Stack gap="xs">
        <Text kind="heading" heading centred>
          {title}
        </Text>
        <Text kind="small" tone="muted" centred>
          {text}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 340, alignSelf: 'center', paddingVertical: SPACE.xl },
  picture: { width: 132, height: 110, alignSelf: 'center' },
});
