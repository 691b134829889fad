import { useAction } from '../../hooks/useAction';
import { useGroup } from '../../hooks/useGroup';
import { disconnectAttendance } from '../../services/api/attendance';
import { cacheGroup } from '../../cache/groups';
import { confirm } from '../../store/overlay';
import { Button } from '../ui';

const QUESTION = {
  title: 'Disconnect attendance?',
  message: 'The lists of who is coming are cleared, and nobody gets suggested matchups.',
  confirmLabel: 'Disconnect',
  destructive: true,
};

export function DisconnectButton() {
  const groupId = useGroup().id;
  const disconnect = useAction('Couldn’t disconnect', async () =>
    cacheGroup(await disconnectAttendance(groupId)),
  );
  return (
    <Button
      kind="dangerLink"
      label="Disconnect attendance"
      isBusy={disconnect.isBusy}
      onPress={async () => (await confirm(QUESTION)) && disconnect.run()}
    />
  );
}
