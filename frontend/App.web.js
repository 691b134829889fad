import { use, useEffect, useState } from 'react';
import { AppProviders } from './src/AppProviders';
import { Welcome } from './src/components/onboarding/Welcome';
// Read now, before the first screen replaces the part of the page that holds it.
import './src/services/device/embeddedInvitation';
import { onOtherTabWrite } from './src/services/device/otherTabs';
import { registerServiceWorker } from './src/services/device/serviceWorker.web';
import { tokenStorage } from './src/services/device/tokenStorage';
import { ACCOUNT_KEY } from './src/store/account';
import {
  expireAwaitedCode,
  holdAddress,
  isEnteringCode,
  useOnboarding,
} from './src/store/onboarding';
import { reloadStores } from './src/store/persisted';

// The first download holds Welcome alone, so that an invitation opens quickly on a weak signal.
// The rest arrives while the visitor types, and takes over once they have asked for a code.

const WHOLE_WINDOW = {
  frame: { x: 0, y: 0, width: innerWidth, height: innerHeight },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

const downloadMain = () => import('./src/main');
const showWelcomeAddress = () => history.replaceState(null, '', '/welcome');

function Failure({ error }) {
  throw error;
}

/** Resolves to the element that runs the app. */
async function startMain() {
  try {
    const { launchStores, Navigator } = await downloadMain();
    await launchStores();
    return <Navigator />;
  } catch (error) {
    return <Failure error={error} />;
  }
}

/** As `startMain`, or null if Welcome is all that is needed so far. */
async function launch() {
  if (await tokenStorage.read()) return startMain();
  await reloadStores();
  expireAwaitedCode();
  holdAddress(location.pathname + location.search);
  if (!isEnteringCode(useOnboarding.getState())) return null;
  showWelcomeAddress();
  return startMain();
}

// The build puts the fonts in the page. Metro's development page has none.
if (__DEV__) require('./src/services/device/fonts').loadFonts();

const launched = launch();

function FirstDownload() {
  const [main, setMain] = useState(null);
  const [isSignedInElsewhere, setSignedInElsewhere] = useState(false);
  const needsMain = useOnboarding(isEnteringCode) || isSignedInElsewhere;
  const hasInvitation = useOnboarding(({ invitation }) => Boolean(invitation));

  useEffect(() => {
    onOtherTabWrite((key) => key === ACCOUNT_KEY && setSignedInElsewhere(true));
    // If this fails, `startMain` tries again.
    downloadMain().catch(() => {});
  }, []);

  useEffect(() => {
    if (main) return;
    // An invitation stays in the address bar, from where a chat app's browser can pass it on.
    if (needsMain || !hasInvitation) showWelcomeAddress();
  }, [main, needsMain, hasInvitation]);

  useEffect(() => {
    if (needsMain && !main) startMain().then(setMain);
  }, [main, needsMain]);

  return main ?? <Welcome />;
}

export default function App() {
  // Nothing is drawn meanwhile, so what the server painted stays up.
  const main = use(launched);
  useEffect(() => {
    registerServiceWorker();
  }, []);
  return <AppProviders initialMetrics={WHOLE_WINDOW}>{main ?? <FirstDownload />}</AppProviders>;
}
