import { groupOfFour } from './support/api';
import { launchApp, signInOnPhone } from './support/app';

const PICTURE = 'file:///cache/ReactNative-snapshot-image.png';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

/** Ann's phone, with the share sheet open on a day of one match. */
async function openShareSheet() {
  const { ann, bo, cy, di, group, path } = await groupOfFour();
  await ann.call('post', `${path}/matches`, {
    clientId: 'the-only-match',
    playedOn: '2025-03-10',
    teamA: [ann.id, bo.id],
    teamB: [cy.id, di.id],
    sets: [{ gamesA: 6, gamesB: 3, status: 'completed' }],
  });
  signInOnPhone(ann);
  const app = launchApp();
  await app.tap('Share the day');
  await app.see('Share as a picture');
  const scenes = app.screen.getAllByTestId('artwork-day', { includeHiddenElements: true });
  return { ...app, group, loadScene: () => app.fireEvent(scenes.at(-1), 'loadEnd') };
}

test('a day’s picture is taken once its scene has loaded, and tried again after a failure', async () => {
  const { screen, see, tap, waitFor, loadScene } = await openShareSheet();
  const { captureRef } = require('react-native-view-shot');
  captureRef.mockRejectedValueOnce(new Error('Failed to capture view snapshot'));
  captureRef.mockResolvedValue(PICTURE);
  expect(captureRef).not.toHaveBeenCalled();

  loadScene();
  await see('The picture couldn’t be drawn.');
  await tap('Try again');
  await screen.findByRole('button', { name: 'Share as a picture', disabled: false });
  await tap('Share as a picture');

  await waitFor(() => expect(screen.queryAllByText('Share as a picture').length).toBe(0));
  expect(require('expo-sharing').shareAsync.mock.calls).toEqual([
    [PICTURE, { mimeType: 'image/png', UTI: 'public.png' }],
  ]);
});

test('a day’s text goes to the phone’s share sheet, with a link to the server', async () => {
  const { tap, waitFor, group } = await openShareSheet();
  const share = jest.spyOn(require('react-native').Share, 'share');
  share.mockResolvedValue({ action: 'sharedAction' });

  await tap('Share as text, with a link');

  await waitFor(() => expect(share).toHaveBeenCalledTimes(1));
  const lines = share.mock.calls[0][0].message.split('\n');
  expect(lines).toContain('Ann & Bo beat Cy & Di 6–3');
  expect(lines.at(-1)).toBe(
    `${process.env.EXPO_PUBLIC_API_URL}/groups/${group.id}/days/2025-03-10`,
  );
});
