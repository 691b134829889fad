import Constants from 'expo-constants';
import { Button } from '../ui';

export function OpenInApp({ code }) {
  const open = () => location.assign(`${Constants.expoConfig.scheme}://join/${code}`);
  return <Button kind="link" icon="openApp" label="Have the app? Open it there" onPress={open} />;
}
