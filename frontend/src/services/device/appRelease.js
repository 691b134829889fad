import Constants from 'expo-constants';

export const APP_RELEASE = Constants.expoConfig.version;
