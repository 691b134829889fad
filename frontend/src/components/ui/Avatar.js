import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { mediaUrlOf } from '../../services/api/client';
import { AVATAR_COLOURS, PALETTES, RADIUS } from '../../styles/tokens';
import { Initial } from './Initial';

/** A player's photo over their initial. `previewUri` shows a picture that is not uploaded yet. */
export function Avatar({ player, size = 28, previewUri, style }) {
  const uri = previewUri ?? (player.photoUrl && mediaUrlOf(player.photoUrl));
  const backgroundColor = AVATAR_COLOURS[(player.order ?? 0) % AVATAR_COLOURS.length];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }, style]}>
      <Initial
        letter={[...(player.displayName || '?')][0].toUpperCase()}
        style={[styles.initial, { fontSize: size * 0.44 }]}
      />
      {uri && <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  initial: { color: PALETTES.light.white, fontWeight: '600' },
});
