import featherFont from '@react-native-vector-icons/feather/fonts/Feather.ttf';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import titleFont from '../../assets/fonts/Fraunces-SemiBold.ttf';
import { registerServiceWorker } from '../services/device/serviceWorker';
import { launchStores } from '../store/launch';
import { TITLE_FONT } from '../styles/tokens';

SplashScreen.preventAutoHideAsync();

/** True once the first screen can be drawn. */
export function useLaunch() {
  const [areFontsLoaded, fontError] = useFonts({ [TITLE_FONT]: titleFont, Feather: featherFont });
  const [areStoresLoaded, setStoresLoaded] = useState(false);
  // A browser swaps fonts in as they arrive; a phone must have them before it lays text out.
  const isReady =
    areStoresLoaded && (Platform.OS === 'web' || areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    launchStores().finally(() => setStoresLoaded(true));
  }, []);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    registerServiceWorker();
  }, [isReady]);

  return isReady;
}
