const devPort = process.env.EXPO_PUBLIC_API_PORT ?? 4000;

/** The API serves the built web app, so only Metro's development page needs another origin. */
export const SERVER_ORIGIN = __DEV__ ? `http://${location.hostname}:${devPort}` : '';
