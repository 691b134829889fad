import { signIn } from './support/api';
import { launchApp, signInOnPhone } from './support/app';
import { isIos } from './support/nativeModule';
import { phone, setAppState, setConnected } from './support/phone';

const TOGGLE = 'Analytics and marketing measurement';
const OFF = 'Off. Nothing is sent.';
const ON = /^On\. /;

const eventCount = () => phone.requests.filter((request) => request === 'post /events').length;

/** Opens Settings, turns the toggle on and gives `answer` to the tracking prompt. */
async function answerPrompt(answer) {
  phone.tracking = { status: 'undetermined', answer };
  const ann = await signIn('Ann');
  signInOnPhone(ann);
  const app = launchApp();
  await app.tap('Settings');
  await app.see(OFF);
  await app.tap(TOGGLE);
  await app.see('Share how you use the app?');
  expect(phone.tracking.status).toBe('undetermined');
  await app.tap('Continue');
  if (!isIos) await app.tap(answer === 'granted' ? 'Allow' : 'Don’t allow');
  await app.see(answer === 'granted' ? ON : 'Analytics stay off.');

  return {
    ...app,
    ann,
    accountBecomes: (fields) =>
      app.waitFor(async () => expect(await ann.call('get', '/me')).toMatchObject(fields)),
    async browse() {
      await app.tap('Coach');
      await app.see('Work on your game');
      await app.tap('Settings');
      await app.see('Privacy');
    },
  };
}

test('check 10: denying the prompt turns the toggle back off, and nothing is sent', async () => {
  const { screen, waitFor, accountBecomes, browse } = await answerPrompt('denied');
  await waitFor(() => expect(screen.getByRole('switch', { checked: false })).toBeTruthy());
  await browse();
  await accountBecomes({ analyticsConsent: false, trackingStatus: 'denied' });
  expect(eventCount()).toBe(0);
});

test('a prompt that iOS skips, or Android’s "Don’t allow", is no consent', async () => {
  const { see, browse, accountBecomes } = await answerPrompt('undetermined');
  await see(OFF);
  await browse();
  await accountBecomes({ analyticsConsent: false, trackingStatus: isIos ? 'notAsked' : 'denied' });
  expect(eventCount()).toBe(0);
});

test('after a denial, iOS is sent to Settings and Android is asked again', async () => {
  const { see, tap, screen, waitFor } = await answerPrompt('denied');
  await waitFor(() => expect(screen.getByRole('switch', { disabled: false })).toBeTruthy());
  await tap(TOGGLE);
  await tap('Continue');
  expect(await see(isIos ? 'Open Settings' : 'Allow tracking?')).toBeTruthy();
});

test('events flow with consent, and stop when it is taken away outside the app', async () => {
  const { ann, see, waitFor, accountBecomes, browse } = await answerPrompt('granted');
  await browse();
  await waitFor(() => expect(eventCount()).toBe(2));

  setAppState('background');
  if (isIos) phone.tracking.status = 'denied';
  else await ann.call('patch', '/me', { analyticsConsent: false });
  setAppState('active');
  await see(OFF);
  await browse();
  await accountBecomes({ analyticsConsent: false, trackingStatus: isIos ? 'denied' : 'granted' });
  expect(eventCount()).toBe(2);
});

test('turning it off with no signal holds through a restart, and reaches the server', async () => {
  const { see, tap, screen, waitFor, ann } = await answerPrompt('granted');
  await waitFor(() => expect(screen.getByRole('switch', { disabled: false })).toBeTruthy());
  setConnected(false);
  await tap(TOGGLE);
  await see(OFF);

  const restarted = launchApp();
  await restarted.tap('Settings');
  await restarted.see(OFF);
  setConnected(true);
  await restarted.tap('Coach');
  await restarted.waitFor(async () =>
    expect(await ann.call('get', '/me')).toMatchObject({ analyticsConsent: false }),
  );
  expect(eventCount()).toBe(0);
});
