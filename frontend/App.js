import { QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ActiveGroupProvider } from './src/components/groups/ActiveGroupProvider';
import { CrashGuard } from './src/components/layout/CrashGuard';
import { GestureRoot } from './src/components/ui/motion';
import { useLaunch } from './src/hooks/useLaunch';
import { Navigator } from './src/navigation/Navigator';
import { serverCache } from './src/store/serverCache';
import { SchemeProvider } from './src/styles/scheme';

export default function App() {
  if (!useLaunch()) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <SchemeProvider>
          <QueryClientProvider client={serverCache}>
            <CrashGuard>
              <ActiveGroupProvider>
                <Navigator />
              </ActiveGroupProvider>
            </CrashGuard>
          </QueryClientProvider>
        </SchemeProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
