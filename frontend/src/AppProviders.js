import { QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './cache/queryClient';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { GestureRoot } from './components/ui/motion';
import { SchemeProvider } from './styles/scheme';

/** Given `initialMetrics`, the first screen is drawn without waiting for the safe area's size. */
export function AppProviders({ initialMetrics, children }) {
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <SchemeProvider>
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary>{children}</ErrorBoundary>
          </QueryClientProvider>
        </SchemeProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
