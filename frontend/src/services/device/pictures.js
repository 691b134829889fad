import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

/** The address of a PNG of a mounted view. */
export const captureView = (view) => captureRef(view, { format: 'png' });

/** Opens the share sheet, which never tells whether anything was sent. */
export async function sharePicture(uri) {
  await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  return 'shared';
}
