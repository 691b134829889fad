import { openSystemSettings } from '../../services/device/systemSettings';
import {
  HAS_TRACKING_PROMPT,
  promptForTracking,
  readTrackingStatus,
} from '../../services/device/tracking';
import { turnAnalyticsOff, turnAnalyticsOn } from '../../store/analytics';
import { confirm, showToast } from '../../store/overlay';

const EXPLANATION = {
  title: 'Share how you use the app?',
  message: `The app would note which screens you open, and when you create a group, record a match or join a group by link or code.

These notes are kept with your account on your club’s own server. They hold no names or scores, and go to nobody else. You can turn this off at any time.`,
  confirmLabel: 'Continue',
  cancelLabel: 'Not now',
};

const OWN_PROMPT = {
  title: 'Allow tracking?',
  message: 'Allow Doubles Tennis Tracker to track your activity in this app?',
  confirmLabel: 'Allow',
  cancelLabel: 'Don’t allow',
};

const BLOCKED = {
  title: 'Tracking is off for this app',
  message: 'Allow tracking in your phone’s Settings, then turn this on again.',
  confirmLabel: 'Open Settings',
};

async function askForTracking() {
  if (HAS_TRACKING_PROMPT) return promptForTracking();
  return (await confirm(OWN_PROMPT)) ? 'granted' : 'denied';
}

/** The explanation, then the tracking prompt. Analytics come on only after a yes to both. */
export async function promptForConsent() {
  if (!(await confirm(EXPLANATION))) return;
  // iOS shows its prompt only once, and refuses in silence from then on.
  const wasBlocked = (await readTrackingStatus()) === 'denied';
  const status = await askForTracking();
  if (status === 'granted') {
    await turnAnalyticsOn();
    return;
  }
  turnAnalyticsOff(status);
  if (!wasBlocked) showToast('Analytics stay off.');
  else if (await confirm(BLOCKED)) openSystemSettings();
}
