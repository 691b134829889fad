import { once } from 'node:events';
import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { CLIP_LIMITS, CLIP_TOO_LARGE, NOT_A_CLIP, clipLengthProblem } from '@doubles/rules';
import { buildKeyring } from '../../src/services/account/keyring.js';
import { until } from '../operations/processes.js';
import { serverForTests, countVerdicts, times, verdict, verdictOf } from '../setup/harness.js';
import { signIn } from '../support/people.js';
import { beginUpload, clipBytes, clipForm, mediaFiles } from '../support/videoUploads.js';

const server = serverForTests({ RATE_LIMITS: 'off' });
const files = () => mediaFiles(server.dataDir);

let clip, ann;
const upload = (...args) => ann.attempt.post('/videos', clipForm(...args));
beforeAll(async () => (clip = await clipBytes(3)));
beforeEach(async () => (ann = await signIn(server, 'Ann')));
afterEach(async () => {
  await ann.delete('/me');
  expect(await files()).toEqual([]);
});

test('a length is judged to a tenth of a second', () => {
  expect([2.96, 3, 20, 20.04].map(clipLengthProblem)).toEqual([null, null, null, null]);
  expect(clipLengthProblem(2.9)).toMatch(/^That clip lasts 2.9 seconds. It must be 3 to 20 /);
  expect(clipLengthProblem(20.1)).toMatch(/^That clip lasts 20.1 seconds. It must be 3 to 20 /);
});

test('what is outside the limits is refused with its reason, and leaves nothing', async () => {
  const noFile = new FormData();
  noFile.append('stroke', 'serve');
  const twoFiles = clipForm(clip);
  twoFiles.append('video', new Blob([clip]), 'second.mp4');
  for (const [body, field, message] of [
    [clipForm(await clipBytes(30)), 'video', '30 seconds. It must be 3 to 20 seconds'],
    [clipForm(await clipBytes(2)), 'video', '2 seconds. It must be 3 to 20 seconds'],
    [clipForm('<script>alert(1)</script>', { type: 'video/mp4' }), 'video', NOT_A_CLIP],
    [clipForm(''), 'video', NOT_A_CLIP],
    [clipForm(clip, { stroke: 'lob' }), 'stroke', 'forehand, backhand or serve'],
    [noFile, 'video', 'Choose a clip'],
    [{ stroke: 'serve' }, 'video', 'Choose a clip'],
    [twoFiles, 'video', 'one clip'],
  ]) {
    expect(await ann.attempt.post('/videos', body)).toMatchObject({
      status: 400,
      error: { details: { field }, message: expect.stringContaining(message) },
    });
  }
  expect([await files(), await ann.get('/videos')]).toEqual([[], []]);
});

test.each([1, 1_000_000])('a file %i bytes over 100 MB is refused', async (excess) => {
  const { status, error } = await upload(Buffer.alloc(CLIP_LIMITS.bytes + excess));
  expect([status, error]).toEqual([413, { code: 'TOO_LARGE', message: CLIP_TOO_LARGE }]);
  expect(await files()).toEqual([]);
});

test('an upload goes to disk as it arrives, and leaves no file when abandoned', async () => {
  const open = beginUpload(server, ann);
  await until(async () => (await files()).length === 1);
  open.destroy();
  await until(async () => (await files()).length === 0);
  expect(await ann.get('/videos')).toEqual([]);
});

test('an account uploads 20 a day, and a refused clip is not one of them', async () => {
  expect(await verdictOf(upload('junk'))).toBe('400 INVALID_INPUT');
  const burst = times(24, () => upload(clip));
  expect(await countVerdicts(burst)).toEqual({ 201: 20, '429 RATE_LIMITED': 4 });
  expect(await files()).toHaveLength(20);

  // The refusal comes while the clip is still being sent.
  const open = beginUpload(server, ann);
  const [response] = await once(open, 'response');
  open.destroy();
  expect([response.statusCode, response.headers['retry-after'] > 0]).toEqual([429, true]);
});

test('an account’s clips stop at 500 MB, even when sent together, until one is deleted', async () => {
  const sizeTo = ({ id }, bytes) =>
    truncate(join(server.dataDir, 'media/videos', ann.id, id), bytes);
  const { data: big } = await upload(clip);
  await sizeTo(big, CLIP_LIMITS.bytesPerAccount - 2 * clip.length);
  const burst = times(5, () => upload(clip));
  expect(await countVerdicts(burst)).toEqual({ 201: 2, '409 LIMIT_REACHED': 3 });
  expect(await files()).toHaveLength(3);

  // Junk would be a 400, so this one is refused unread.
  const { status, error } = await upload(Buffer.alloc(200_000));
  expect([status, error.message]).toEqual([409, expect.stringContaining('Delete old reviews')]);
  await ann.delete(`/videos/${big.id}`);
  expect(await verdictOf(upload(clip))).toBe('201');
});

test('only its owner sees, retries or deletes a review', async () => {
  const { data: first } = await upload(clip);
  const { data: review } = await upload(clip, { stroke: 'serve' });
  expect(review).toMatchObject({ userId: ann.id, stroke: 'serve', status: 'analysing' });
  const eve = await signIn(server, 'Eve');
  const path = `/videos/${review.id}`;
  const { get, post, delete: remove } = eve.attempt;
  const attempts = [get(path), post(`${path}/retry`), remove(path)];
  expect(await countVerdicts(attempts)).toEqual({ '404 NOT_FOUND': 3 });
  expect(await eve.get('/videos')).toEqual([]);
  expect((await ann.get('/videos')).map(({ id }) => id)).toEqual([review.id, first.id]);

  await ann.delete(path);
  expect(verdict(await ann.attempt.get(path))).toBe('404 NOT_FOUND');
  expect((await fetch(server.url + review.mediaUrl)).status).toBe(404);
  expect(await files()).toEqual([first.id]);
});

test.each([
  ['.mp4', 'video/mp4'],
  ['.webm', 'video/webm'],
])('a %s plays in ranges as %s, whatever it claimed to be', async (ending, mediaType) => {
  const bytes = await clipBytes(3, ending);
  const { data } = await upload(bytes, { name: '../page.html', type: 'text/html' });
  const whole = await fetch(server.url + data.mediaUrl);
  expect(whole.headers.get('content-type')).toBe(mediaType);
  expect(whole.headers.get('x-content-type-options')).toBe('nosniff');
  expect(whole.headers.get('cache-control')).toBe('no-store');
  expect(bytes.equals(Buffer.from(await whole.arrayBuffer()))).toBe(true);

  const part = await fetch(server.url + data.mediaUrl, { headers: { Range: 'bytes=10-19' } });
  expect(part.status).toBe(206);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(bytes.subarray(10, 20));
  const beyond = await fetch(server.url + data.mediaUrl, { headers: { Range: 'bytes=99999999-' } });
  expect(beyond.status).toBe(416);
});

test('a playback address is for one clip, and expires within two hours', async () => {
  const [{ data: review }, { data: other }] = [await upload(clip), await upload(clip)];
  const [expiresAt, signature] = review.mediaUrl.split('/').at(-1).split('.');
  expect(expiresAt - Date.now()).toBeLessThanOrEqual(2 * 3_600_000);

  const statusOf = async ({ id }, pass) =>
    (await fetch(`${server.url}/api/media/videos/${id}/${pass}`, { method: 'HEAD' })).status;
  const signedUntil = (time) =>
    `${time}.${buildKeyring(server.jwtSecret).digest('playback', review.id, time)}`;
  expect(await statusOf(review, signedUntil(Date.now() + 60_000))).toBe(200);
  expect(await statusOf(review, signedUntil(Date.now() - 1))).toBe(404);
  expect(await statusOf(review, `${Number(expiresAt) + 1}.${signature}`)).toBe(404);
  expect(await statusOf(review, expiresAt)).toBe(404);
  expect(await statusOf(other, `${expiresAt}.${signature}`)).toBe(404);
});
