import { QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ActiveGroupProvider } from './src/components/groups/ActiveGroupProvider';
import { ErrorBoundary } from './src/components/layout/ErrorBoundary';
import { GestureRoot } from './src/components/ui/motion';
import { useLaunch } from './src/hooks/useLaunch';
import { Navigator } from './src/navigation/Navigator';
import { queryClient } from './src/cache/queryClient';
import { SchemeProvider } from './src/styles/scheme';

export default function App() {
  if (!useLaunch()) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <SchemeProvider>
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary>
              <ActiveGroupProvider>
                <Navigator />
              </ActiveGroupProvider>
            </ErrorBoundary>
          </QueryClientProvider>
        </SchemeProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
