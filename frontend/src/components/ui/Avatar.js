import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { AVATAR_COLOURS, PALETTES, RADIUS } from '../../styles/tokens';
import { initialsOf } from '../../utils/initials';
import { mediaUrlOf } from '../../utils/mediaUrl';
import { Initials } from './Initials';

/** A player's photo over their initials. `previewUri` shows a picture that is not uploaded yet. */
export function Avatar({ player, size = 28, previewUri, style }) {
  const uri = previewUri ?? (player.photoUrl && mediaUrlOf(player.photoUrl));
  const backgroundColor = AVATAR_COLOURS[(player.order ?? 0) % AVATAR_COLOURS.length];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }, style]}>
      <Initials
        letters={initialsOf(player.displayName ?? '')}
        style={[styles.initials, { fontSize: size * 0.39 }]}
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
  initials: { color: PALETTES.light.white, fontWeight: '600' },
});
