import { groupOfFour } from './support/api';
import { launchApp, signInOnPhone } from './support/app';
import { phone, setAppState, setConnected } from './support/phone';

// The native half of expo-keep-awake: the screen stays on while any tag is active.
const awakeTags = new Set();
globalThis.expo.modules.ExpoKeepAwake = {
  activate: async (tag) => Boolean(awakeTags.add(tag)),
  deactivate: async (tag) => awakeTags.delete(tag) || true,
};

// As a phone's picker gives it: the duration is in milliseconds.
const CLIP = {
  uri: 'file:///cache/IMG_1.MOV',
  type: 'video',
  fileName: 'IMG_1.MOV',
  mimeType: 'video/quicktime',
  duration: 5000,
  fileSize: 9_000_000,
};

async function openFromCoachTab(item) {
  signInOnPhone((await groupOfFour()).ann);
  const app = launchApp();
  await app.tap('Coach');
  await app.tap(item);
  return app;
}

test('a clip’s length and size are checked on the phone', async () => {
  const { see, tap, screen } = await openFromCoachTab(/^Video review/);
  for (const [asset, expected] of [
    [{ duration: 30_000 }, /lasts 30 seconds. It must be 3 to 20 seconds/],
    [{ duration: 10 }, /lasts 0 seconds/],
    [{ duration: 2500 }, /lasts 2.5 seconds/],
    [{ fileSize: 100 * 1024 * 1024 + 1 }, /limit of 100 MB/],
  ]) {
    phone.picked = { ...CLIP, ...asset };
    await tap('Choose a clip');
    await see(expected);
    expect(screen.queryByLabelText('Upload for review')).toBeNull();
  }

  phone.picked = { ...CLIP, duration: 20_020 };
  await tap('Choose a clip');
  await see('20 seconds');
  phone.picked = { ...CLIP, duration: null, fileSize: null, fileName: null };
  await tap('Change clip');
  await see('Your clip');
  expect(phone.requests).not.toContain('post /videos');

  setConnected(false);
  await see('Video review needs a connection.');
});

test('the screen stays awake during an upload, on any screen, until it is cancelled or fails', async () => {
  const { see, tap, waitFor } = await openFromCoachTab(/^Video review/);
  let failUpload;
  phone.intercept = (config, send) =>
    config.method === 'post' && config.url === '/videos'
      ? new Promise((_resolve, reject) => {
          failUpload = () => reject(new Error('Network Error'));
          config.signal.addEventListener('abort', failUpload);
        })
      : send();
  const expectAwake = (isAwake) => waitFor(() => expect(awakeTags.size).toBe(isAwake ? 1 : 0));

  phone.picked = CLIP;
  await tap('Choose a clip');
  await tap('Upload for review');
  await expectAwake(true);
  await tap('Back');
  await see('Uploading your clip: 0%');
  setAppState('background');
  setAppState('active');
  await expectAwake(true);
  await tap(/^Video review/);
  await tap('Cancel upload');
  await expectAwake(false);

  failUpload = null;
  await tap('Upload for review');
  await expectAwake(true);
  await waitFor(() => failUpload());
  await see('The clip wasn’t uploaded');
  await expectAwake(false);
});

test('the coach answers, and says when it needs a connection', async () => {
  const { see, tap, type } = await openFromCoachTab(/^Ask the coach/);
  await type('Your question', 'Compare me with cy');
  await tap('Send');
  await see('Cy is rated 1500 and has not played yet.');

  setConnected(false);
  await see('The coach needs a connection.');
});
