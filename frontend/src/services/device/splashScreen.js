export {
  hide as hideSplashScreen,
  preventAutoHideAsync as keepSplashScreen,
} from 'expo-splash-screen';
