import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export const copyText = (text) => setStringAsync(text);

/** Opens the share sheet. Where a browser has none, it copies the text and resolves to true. */
export async function shareOrCopy(message) {
  try {
    await Share.share({ message });
    return false;
  } catch (error) {
    const wasDismissed = error.name === 'AbortError';
    return !wasDismissed && copyText(message);
  }
}
