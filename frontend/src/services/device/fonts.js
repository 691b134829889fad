import featherFont from '@react-native-vector-icons/feather/fonts/Feather.ttf';
import { loadAsync, useFonts } from 'expo-font';
import titleFont from '../../../assets/fonts/Fraunces-SemiBold.ttf';
import { TITLE_FONT } from '../../styles/tokens';

const FONTS = { [TITLE_FONT]: titleFont, Feather: featherFont };

export const loadFonts = () => loadAsync(FONTS);

/** True once the fonts have loaded, or have failed to. */
export const useAreFontsSettled = () => useFonts(FONTS).some(Boolean);
