import { FORMER_PLAYER } from '@doubles/rules';
import { useAction } from '../../hooks/useAction';
import { useUnsent } from '../../hooks/useOutbox';
import { eraseAccount } from '../../store/accountDeletion';
import { confirm, showToast } from '../../store/overlay';
import { matchesText } from '../../utils/numberText';
import { ListItem } from '../ui';

const CONSEQUENCES = `Your profile, photo, chats, videos and exercise log are deleted for good. Past matches stay, showing “${FORMER_PLAYER}”.

Where you are the only admin, the longest-standing member takes over. A group with no other member is deleted.`;

export function DeleteAccountItem() {
  const unsentCount = useUnsent().length;
  const erase = useAction('Couldn’t delete your account', async () => {
    await eraseAccount();
    showToast('Your account is deleted.');
  });

  async function ask() {
    const unsent = `\n\n${matchesText(unsentCount)} on this device will never be sent.`;
    const isSure = await confirm({
      title: 'Delete your account?',
      message: CONSEQUENCES + (unsentCount > 0 ? unsent : ''),
      confirmLabel: 'Delete my account',
      destructive: true,
    });
    if (isSure) erase.run();
  }

  return (
    <ListItem
      icon="delete"
      tone="loss"
      title={erase.isBusy ? 'Deleting your account…' : 'Delete account'}
      disabled={erase.isBusy}
      onPress={ask}
    />
  );
}
