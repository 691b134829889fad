import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { Suspense, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { ActiveGroupProvider } from '../components/groups/ActiveGroupProvider';
import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { Page } from '../components/layout/Page';
import { SheetHost } from '../components/layout/SheetHost';
import { Skeleton } from '../components/ui';
import { stageOf, useAccount } from '../store/account';
import { track } from '../store/analytics';
import { useOnboarding } from '../store/onboarding';
import { closeSheet, useOverlay } from '../store/overlay';
import { usePalette } from '../styles/scheme';
import { PALETTES } from '../styles/tokens';
import { openLinkState } from './addresses';
import { linking } from './linking';
import { OpenLinkScreen } from './OpenLinkScreen';
import { ROUTES } from './routes';
import { SignedInTasks } from './SignedInTasks';

// Off by default on the web, where hidden tabs would stay in reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();
const documentTitle = {
  formatter: (options) => [options?.title, 'Doubles Tennis Tracker'].filter(Boolean).join(' · '),
};

function screenLayout({ children, navigation, options }) {
  const loading = (
    <Page title={options.title}>
      <Skeleton />
    </Page>
  );
  return (
    <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      <Suspense fallback={loading}>{children}</Suspense>
    </ErrorBoundary>
  );
}

function useNavigationTheme() {
  const palette = usePalette();
  return useMemo(() => {
    const base = palette === PALETTES.dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.page, card: palette.card } };
  }, [palette]);
}

/** Once someone has signed in, opens the link that brought them. An invitation comes first. */
function useHeldLink(stage, container) {
  const previous = useRef(stage);
  useEffect(() => {
    const { link, invitation } = useOnboarding.getState();
    const hasSignedIn = stage === 'ready' && previous.current !== 'ready';
    if (hasSignedIn && link && !invitation) container.resetRoot(openLinkState(link));
    previous.current = stage;
  }, [stage, container]);
}

// An alert belongs to no screen, and may be saying why the last one closed.
const isAlertOpen = () => useOverlay.getState().sheet?.question?.cancelLabel === null;

export function Navigator() {
  const stage = useAccount(stageOf);
  const container = useNavigationContainerRef();
  const shownKey = useRef(null);
  const isPainted = useDeferredValue(true, false);
  useHeldLink(stage, container);

  function onScreenShown() {
    const { key, name } = container.getCurrentRoute();
    if (key === shownKey.current || name === 'OpenLink') return;
    // The browser's Back button can leave a screen from under its sheet.
    if (shownKey.current && !isAlertOpen()) closeSheet();
    track('screen_viewed', name);
    shownKey.current = key;
  }

  return (
    <ActiveGroupProvider>
      <NavigationContainer
        ref={container}
        theme={useNavigationTheme()}
        linking={linking}
        documentTitle={documentTitle}
        onReady={onScreenShown}
        onStateChange={onScreenShown}
      >
        <StatusBar style="auto" />
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
          {ROUTES[stage].map(({ name, title, component }) => (
            <Stack.Screen key={name} name={name} component={component} options={{ title }} />
          ))}
          <Stack.Screen name="OpenLink" component={OpenLinkScreen} />
        </Stack.Navigator>
        {stage === 'ready' && isPainted && <SignedInTasks />}
        <SheetHost />
      </NavigationContainer>
    </ActiveGroupProvider>
  );
}
