const { version } = require('./package.json');

function checkApiAddress() {
  // The web app is served by the API itself, and a development build finds it through Metro.
  const isPhoneRelease = process.env.NODE_ENV === 'production' && !process.env.DOUBLES_WEB_BUILD;
  if (isPhoneRelease && !/^https:\/\/[^/\s]+\/?$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error(
      'A release build needs your server’s HTTPS address. Set EXPO_PUBLIC_API_URL, for example to https://tennis.example.org.',
    );
  }
}

const appId = process.env.APP_ID ?? 'org.example.doublestennis';
const CLUB_GREEN = '#123524';

const config = {
  name: 'Doubles Tennis Tracker',
  slug: 'doubles-tennis-tracker',
  scheme: 'doublestennis',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/emblem.png', backgroundColor: CLUB_GREEN },
    // Libraries add these by default. The system's picker needs none, and no advert id is read.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  web: { output: 'single' },
  plugins: [
    // An app built with the iOS 27 SDK stops at launch without scenes, which SDK 57 leaves off.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/emblem.png', imageWidth: 220, backgroundColor: CLUB_GREEN },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a profile photo, or a clip of your stroke for feedback.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    // On Android this adds WRITE_CALENDAR too: the library asks for both permissions together.
    [
      'expo-calendar',
      {
        calendarPermission: 'Read who is coming to your group’s event, to suggest matchups.',
        remindersPermission: false,
      },
    ],
    [
      'expo-tracking-transparency',
      { userTrackingPermission: 'Count which screens are used, on your club’s own server.' },
    ],
  ],
};

// A function, because Expo loads this file before it has set NODE_ENV.
module.exports = () => {
  checkApiAddress();
  return config;
};
