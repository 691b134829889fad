import { FORMER_PLAYER } from '@doubles/rules';
import { useAction } from '../../hooks/useAction';
import { usePendingMatches } from '../../hooks/matches/usePending';
import { eraseAccount } from '../../store/accountDeletion';
import { confirm } from '../../store/overlay';
import { matchesText } from '../../utils/numberText';
import { ListItem } from '../ui';

const CONSEQUENCES = `Your profile, photo, chats, videos and exercise log are deleted for good. Past matches stay, showing “${FORMER_PLAYER}”.

Where you are the only admin, the longest-standing member takes over. A group with no other member is deleted.`;

export function DeleteAccountItem() {
  const pendingCount = usePendingMatches().length;
  const erase = useAction('Couldn’t confirm the deletion', eraseAccount);

  async function ask() {
    const pending = `\n\n${matchesText(pendingCount)} on this device will never be sent.`;
    const isSure = await confirm({
      title: 'Delete your account?',
      message: CONSEQUENCES + (pendingCount > 0 ? pending : ''),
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
