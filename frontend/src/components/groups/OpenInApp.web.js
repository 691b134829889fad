import { openInPhoneApp } from '../../services/device/phoneApp.web';
import { Button } from '../ui';

export function OpenInApp({ code }) {
  const open = () => openInPhoneApp(`/join/${code}`);
  return <Button kind="link" icon="openApp" label="Have the app? Open it there" onPress={open} />;
}
