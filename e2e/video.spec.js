import { signIn } from '../backend/tests/support/people.js';
import { clipBytes, mediaFiles } from '../backend/tests/support/videoUploads.js';
import { control, see, tap, tapInSheet } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const ANALYSIS = { timeout: 60_000 };

async function chooseClip(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a clip');
  await (await chooser).setFiles({ name: 'stroke.webm', mimeType: 'video/webm', buffer });
}

async function openVideos({ server, openPhone }) {
  const ann = await signIn(server, 'Ann');
  const page = await openPhone({ as: ann, path: '/videos' });
  await see(page, 'No reviews yet');
  return { ann, page };
}

test('check 12: a 30-second video is rejected before upload', async ({ server, openPhone }) => {
  const { page } = await openVideos({ server, openPhone });
  const methods = new Set();
  page.on('request', (request) => methods.add(request.method()));
  await chooseClip(page, await clipBytes(30, '.webm'));

  await see(page, /^That clip lasts 30 seconds. It must be 3 to 20 seconds long/);
  await expect(control(page, 'Upload for review')).toBeHidden();
  expect(methods).not.toContain('POST');
});

test('a clip with nobody in it plays, fails, is retried and is deleted', async ({
  server,
  openPhone,
}) => {
  const { ann, page } = await openVideos({ server, openPhone });
  await tap(page, 'Serve', 'radio');
  await chooseClip(page, await clipBytes(4, '.webm'));
  await tap(page, 'Upload for review');
  await expect(page.getByRole('progressbar', { name: /Waiting|Analysing/ })).toBeVisible();
  await expect.poll(() => page.locator('video').evaluate((video) => video.duration)).toBe(4);

  await see(page, /^No player could be seen.*Film in good light/, ANALYSIS);
  await tap(page, 'Retry');
  await expect(control(page, 'Retry')).toBeHidden();
  await page.reload();
  await see(page, 'Review failed', ANALYSIS);

  await page.goto('/videos');
  await tap(page, /^Serve .*Failed$/);
  const [{ id }] = await ann.get('/videos');
  await tap(page, 'Delete review');
  await tapInSheet(page, 'Delete');
  await see(page, 'No reviews yet');
  expect(await mediaFiles(server.dataDir)).not.toContain(id);
  await page.goto(`/videos/${id}`);
  await see(page, 'Review not found');
});

test('a clip stays chosen with no connection, and after a cancel', async ({
  server,
  openPhone,
}) => {
  const { ann, page } = await openVideos({ server, openPhone });
  await chooseClip(page, await clipBytes(4, '.webm'));
  await page.context().setOffline(true);
  await see(page, 'Video review needs a connection.');
  await tap(page, 'Upload for review');
  await see(page, /^This needs a connection/);
  await tapInSheet(page, 'OK');

  await page.context().setOffline(false);
  const network = await page.context().newCDPSession(page);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 2000,
  });
  await tap(page, 'Upload for review');
  const progress = page.getByRole('progressbar', { name: 'Uploading' });
  await expect(progress).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await tap(page, 'Cancel upload');
  await expect(control(page, 'Upload for review')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await ann.get('/videos')).toEqual([]);
});
