import { groupOfFour } from './support/api';
import { launchApp, signInOnPhone } from './support/app';
import { phone, setConnected } from './support/phone';

let mockPicked;
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    canceled: !mockPicked,
    assets: mockPicked && [mockPicked],
  }),
}));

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
    mockPicked = { ...CLIP, ...asset };
    await tap('Choose a clip');
    await see(expected);
    expect(screen.queryByLabelText('Upload for review')).toBeNull();
  }

  mockPicked = { ...CLIP, duration: 20_020 };
  await tap('Choose a clip');
  await see('20 seconds');
  mockPicked = { ...CLIP, duration: null, fileSize: null, fileName: null };
  await tap('Change clip');
  await see('Your clip');
  expect(phone.requests).not.toContain('post /videos');

  setConnected(false);
  await see('Video review needs a connection.');
});

test('the coach answers, and says when it needs a connection', async () => {
  const { see, tap, type } = await openFromCoachTab(/^Ask the coach/);
  await type('Your question', 'Compare me with cy');
  await tap('Send');
  await see('Cy is rated 1500 and has not played yet.');

  setConnected(false);
  await see('The coach needs a connection.');
});
