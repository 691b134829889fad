/** An error as an Expo module rejects with it. */
export const nativeError = (code, message) => Object.assign(new Error(message), { code });

/** A permission as Expo's permissions service reports it. */
export const permissionResponse = (status) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
  expires: 'never',
});

export const isIos = process.env.EXPO_OS === 'ios';
