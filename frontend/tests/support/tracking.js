import { permissionResponse } from './nativeModule';
import { phone } from './phone';

/**
 * The native half of expo-tracking-transparency, over `phone.tracking`: `{ status, answer }`. iOS
 * prompts once and remembers. While the app is not active it skips the prompt, which an `answer` of
 * "undetermined" stands for. On Android the library's JavaScript answers without coming here.
 */
export const trackingModule = {
  getPermissionsAsync: async () => permissionResponse(phone.tracking.status),
  async requestPermissionsAsync() {
    if (phone.tracking.status === 'undetermined') phone.tracking.status = phone.tracking.answer;
    return permissionResponse(phone.tracking.status);
  },
};
