import Constants from 'expo-constants';

/** Opens one of the app's addresses in the installed phone app. */
export const openInPhoneApp = (address) =>
  location.assign(`${Constants.expoConfig.scheme}:/${address}`);
