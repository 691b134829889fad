import { PRACTICE_NOTE } from '@doubles/rules';
import { groupOfFour } from '../backend/tests/support/groups.js';
import { signIn } from '../backend/tests/support/people.js';
import { serveClip } from '../backend/tests/support/videoFigure.js';
import { clipBytes, mediaFiles } from '../backend/tests/support/videoUploads.js';
import { control, openTab, see, tap, tapInSheet, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const ANALYSIS = { timeout: 60_000 };

async function chooseClip(page, buffer, mimeType = 'video/webm') {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a clip');
  await (await chooser).setFiles({ name: 'stroke', mimeType, buffer });
}

async function openVideos({ server, openPhone }) {
  const ann = await signIn(server, 'Ann');
  const page = await openPhone({ as: ann, path: '/videos' });
  await see(page, 'No reviews yet');
  return { ann, page };
}

async function slowUploads(page) {
  const network = await page.context().newCDPSession(page);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 2000,
  });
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
  await slowUploads(page);
  await tap(page, 'Upload for review');
  const progress = page.getByRole('progressbar', { name: 'Uploading' });
  await expect(progress).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await tap(page, 'Cancel upload');
  await expect(control(page, 'Upload for review')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await ann.get('/videos')).toEqual([]);
});

test('a serve gets its feedback, with the figures that were measured', async ({
  server,
  openPhone,
}) => {
  const { page } = await openVideos({ server, openPhone });
  await tap(page, 'Serve', 'radio');
  await chooseClip(page, await serveClip(95));
  await tap(page, 'Upload for review');
  await see(page, /^You bent your knees deeply, to about \d+°/, ANALYSIS);
  await see(page, /^At your highest reach your arm was stretched out/);
  await see(page, PRACTICE_NOTE);
  await tap(page, 'Back');
  await expect(control(page, /^Serve .*Ready$/)).toBeVisible();
});

test('an upload stays in sight after Back, and a reload asks first', async ({
  server,
  openPhone,
}) => {
  const { ann } = await groupOfFour(server);
  const page = await openPhone({ as: ann });
  await openTab(page, 'Coach');
  await tap(page, /^Video review/);
  await chooseClip(page, await serveClip(95));
  await slowUploads(page);
  await tap(page, 'Upload for review');
  await tap(page, 'Back');
  await tap(page, /^Video review Uploading your clip: \d+%/);
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await expect(text(page, 'No reviews yet')).toBeHidden();

  const warning = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => window.location.reload()));
  expect((await warning).type()).toBe('beforeunload');
  await (await warning).dismiss();
  await tap(page, 'Cancel upload');
  await see(page, 'No reviews yet');
});

test('a clip that the browser can’t play is still measured first, and its player explains', async ({
  server,
  openPhone,
}) => {
  const { page } = await openVideos({ server, openPhone });
  await chooseClip(page, await clipBytes(30, '.mov'), 'video/quicktime');
  await see(page, /^That clip lasts 30 seconds/);
  await chooseClip(page, await clipBytes(4, '.mov'), 'video/quicktime');
  await see(page, '4 seconds');
  await tap(page, 'Upload for review');
  await see(page, /^This clip can’t be played here/);
  await expect(page.locator('video')).toHaveCount(0);
});

test('a proxy that refuses a clip’s size is not taken for no connection', async ({
  server,
  openPhone,
}) => {
  const { page } = await openVideos({ server, openPhone });
  await chooseClip(page, await clipBytes(4, '.webm'));
  await page.route('**/api/videos', (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 413, contentType: 'text/html', body: '<h1>Too Large</h1>' })
      : route.fallback(),
  );
  await tap(page, 'Upload for review');
  await see(page, /^That file is larger than this server accepts/);
  await expect(text(page, /needs a connection/)).toBeHidden();
});
