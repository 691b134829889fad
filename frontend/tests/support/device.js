// Stand-ins for the native modules that every screen needs. Tests of other modules mock their own.
import { calendarModule, newCalendar } from './calendar';
import { phone, resetPhone } from './phone';
import { imageManipulatorModule, imagePickerModule } from './pickers';
import { trackingModule } from './tracking';

// The app runs by the clock against a real server, so tests wait for it instead of using act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

beforeEach(() => {
  resetPhone();
  Object.assign(phone, {
    calendar: newCalendar(),
    clipboard: null,
    isExpoGo: false,
    picked: null,
    images: new Map(),
    tracking: { status: 'undetermined', answer: 'denied' },
  });
});

// These replace only the native half, so each library's own JavaScript runs.
Object.assign(globalThis.expo.modules, {
  CalendarNext: calendarModule,
  ExponentImagePicker: imagePickerModule,
  ExpoImageManipulator: imageManipulatorModule,
  ExpoTrackingTransparency: trackingModule,
});

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () => {
  const { phone } = require('./phone');
  return {
    getItem: async (key) => phone.storage.get(key) ?? null,
    removeItem: async (key) => void phone.storage.delete(key),
    getAllKeys: async () => [...phone.storage.keys()],
    multiGet: async (keys) => keys.map((key) => [key, phone.storage.get(key) ?? null]),
    async setItem(key, text) {
      const size = [...new Map(phone.storage).set(key, text).values()].join('').length;
      if (size > phone.storageLimit) throw new Error('database or disk is full');
      phone.storage.set(key, text);
    },
  };
});

jest.mock('expo-secure-store', () => {
  const { phone } = require('./phone');
  return {
    getItemAsync: async (key) => phone.keychain.get(key) ?? null,
    setItemAsync: async (key, text) => void phone.keychain.set(key, text),
    deleteItemAsync: async (key) => void phone.keychain.delete(key),
  };
});

jest.mock('expo-network', () => {
  const { phone, subscribe } = require('./phone');
  return {
    getNetworkStateAsync: async () => ({ isConnected: phone.isConnected }),
    addNetworkStateListener: (listener) => subscribe('networkListeners', listener),
  };
});

// The preset passes itself off as Expo Go, where some libraries swap in a stub.
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => Boolean(require('./phone').phone.isExpoGo),
  getExpoGoProjectConfig: () => null,
}));

jest.mock('expo-clipboard', () => ({
  async setStringAsync(text) {
    require('./phone').phone.clipboard = text;
    return true;
  },
}));

jest.mock('expo-linking', () => ({ createURL: (path) => `doublestennis:/${path}` }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-video', () => ({ useVideoPlayer: () => ({}), VideoView: 'VideoView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
