import {
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';
import { Platform } from 'react-native';

const STATUSES = { granted: 'granted', denied: 'denied', undetermined: 'notAsked' };

/** Android answers "granted" without asking anyone. */
export const HAS_TRACKING_PROMPT = Platform.OS === 'ios';

export const readTrackingStatus = async () =>
  STATUSES[(await getTrackingPermissionsAsync()).status];

export const promptForTracking = async () =>
  STATUSES[(await requestTrackingPermissionsAsync()).status];
