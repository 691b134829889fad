import { useEffect, useState } from 'react';
import { useAreFontsSettled } from '../services/device/fonts';
import { hideSplashScreen, keepSplashScreen } from '../services/device/splashScreen';
import { launchStores } from '../store/launch';
import { expireAwaitedCode } from '../store/onboarding';

keepSplashScreen();

/** True once a phone can draw its first screen, for which it must have its fonts. */
export function useLaunch() {
  const [areStoresLoaded, setStoresLoaded] = useState(false);
  const isReady = useAreFontsSettled() && areStoresLoaded;

  useEffect(() => {
    launchStores()
      .then(expireAwaitedCode)
      .finally(() => setStoresLoaded(true));
  }, []);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
