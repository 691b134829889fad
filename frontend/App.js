import { AppProviders } from './src/AppProviders';
import { useLaunch } from './src/hooks/useLaunch';
import { Navigator } from './src/navigation/Navigator';

export default function App() {
  if (!useLaunch()) return null;
  return (
    <AppProviders>
      <Navigator />
    </AppProviders>
  );
}
