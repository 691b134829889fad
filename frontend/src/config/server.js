import Constants from 'expo-constants';

// Only Expo Go and expo-dev-client's launcher say which machine served the app's code.
function developmentOrigin() {
  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) {
    throw new Error(
      'This build can’t tell where its server is. Run "npx expo prebuild --clean" and build it again, or set EXPO_PUBLIC_API_URL.',
    );
  }
  return `http://${metroAddress.replace(/:\d+$/, '')}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
}

/** A release is told its server. In development the API runs on the same machine as Metro. */
export const SERVER_ORIGIN =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') || developmentOrigin();
