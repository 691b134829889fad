import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import coach from '../../../assets/art/coach.svg';
import cup from '../../../assets/art/cup.svg';
import day from '../../../assets/art/day.svg';
import rivals from '../../../assets/art/rivals.svg';
import season from '../../../assets/art/season.svg';

const SCENES = { coach, cup, day, rivals, season };

/** A scene as wide as its card. Each ends in a strip of the hero's green, for words to follow on. */
export const Artwork = ({ name, style, ...rest }) => (
  <Image
    source={SCENES[name]}
    accessibilityLabel=""
    testID={`artwork-${name}`}
    style={[styles.scene, style]}
    {...rest}
  />
);

const styles = StyleSheet.create({ scene: { aspectRatio: 360 / 112 } });
