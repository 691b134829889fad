import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

// A device with no vibration motor rejects, which must not look like a failed save.
export const vibrateOnSave = () =>
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
