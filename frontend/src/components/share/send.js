import { shareMessage } from '../../services/device/messages';
import { sharePicture } from '../../services/device/pictures';
import { closeSheet, openSheet, showToast } from '../../store/overlay';
import { Card, Stack, Text } from '../ui';

const CopyByHand = ({ message }) => (
  <Stack>
    <Text tone="muted">This browser can’t share or copy it. Select it, and copy it yourself.</Text>
    <Card>
      <Text selectable>{message}</Text>
    </Card>
  </Stack>
);

/** Hands a message to the group chat by whatever means the device has. `what` names it in a toast. */
export async function sendMessage(message, what = 'Text') {
  const outcome = await shareMessage(message);
  if (outcome === 'failed')
    openSheet({ title: 'Copy this', content: <CopyByHand message={message} /> });
  else if (outcome !== 'dismissed') closeSheet();
  if (outcome === 'copied') showToast(`${what} copied. Paste it into your group chat.`);
}

/** The same for a picture from `captureView`. `name` is for its file. */
export async function sendPicture(uri, name) {
  const outcome = await sharePicture(uri, name);
  if (outcome !== 'dismissed') closeSheet();
  if (outcome === 'saved') showToast('Picture saved. Attach it in your group chat.');
}
