import { getRandomValues } from 'expo-crypto';

// Not randomUUID, which browsers withhold from a plain-HTTP page on the club's Wi-Fi.
export const randomId = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
