import { Share } from 'react-native';
import { copyText } from './clipboard';

/** Gives "shared" or "dismissed". Where a browser has no share sheet, "copied" or "failed". */
export async function shareMessage(message) {
  try {
    const answer = await Share.share({ message });
    return answer?.action === Share.dismissedAction ? 'dismissed' : 'shared';
  } catch (error) {
    if (error.name === 'AbortError') return 'dismissed';
    return (await copyText(message)) ? 'copied' : 'failed';
  }
}
