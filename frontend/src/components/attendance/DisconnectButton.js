import { useDisconnectAttendance } from '../../hooks/attendance/queries';
import { useAction } from '../../hooks/useAction';
import { confirm } from '../../store/overlay';
import { Button } from '../ui';

const QUESTION = {
  title: 'Disconnect attendance?',
  message: 'The lists of who is coming are cleared, and nobody gets suggested matchups.',
  confirmLabel: 'Disconnect',
  destructive: true,
};

export function DisconnectButton() {
  const disconnect = useAction('Couldn’t disconnect', useDisconnectAttendance());
  return (
    <Button
      kind="dangerLink"
      label="Disconnect attendance"
      isBusy={disconnect.isBusy}
      onPress={async () => (await confirm(QUESTION)) && disconnect.run()}
    />
  );
}
