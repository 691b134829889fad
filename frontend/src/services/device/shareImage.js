import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

/** Shares a picture of a mounted view. */
export async function shareImage(view) {
  await shareAsync(await captureRef(view, { format: 'png' }), {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
}
