import Constants from 'expo-constants';

const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
const devPort = process.env.EXPO_PUBLIC_API_PORT ?? 4000;

/** A release is told its server. In development the API runs on the same machine as Metro. */
export const SERVER_ORIGIN =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') ?? `http://${devHost}:${devPort}`;
