import { spawnSync } from 'node:child_process';
import { jest } from '@jest/globals';
import { FAILURES } from '../../src/services/video/analysis/failures.js';
import { until } from '../operations/processes.js';
import { serverForTests } from '../setup/harness.js';
import { signIn, via } from '../support/people.js';
import { serveClip } from '../support/videoFigure.js';
import {
  clipBytes,
  clipForm,
  isOver,
  isUnderWay,
  mediaFiles,
  reviewWhen,
} from '../support/videoUploads.js';

jest.setTimeout(180_000);
const server = serverForTests({ RATE_LIMITS: 'off' });
const reviews = () => server.db.collection('videoReviews');

// A worker's command line holds its clip's path.
const workerIds = () =>
  spawnSync('ps', ['-A', '-ww', '-o', 'pid,args'], { encoding: 'utf8' })
    .stdout.split('\n')
    .filter((line) => line.includes('worker.js') && line.includes(server.dataDir))
    .map((line) => Number.parseInt(line, 10));
const workerCount = () => workerIds().length;

let short, long, ann;
const upload = (bytes) => ann.post('/videos', clipForm(bytes));
beforeAll(async () => ([short, long] = [await clipBytes(3), await clipBytes(20)]));
beforeEach(async () => (ann = await signIn(server, 'Ann')));

async function analysing(bytes) {
  const review = await reviewWhen(ann, await upload(bytes), isUnderWay);
  await until(() => workerCount() === 1);
  return review;
}

async function restartServer() {
  server.process = await server.addServer();
  server.url = server.process.url;
  ann = via(server, ann);
}

test('clips are analysed one at a time, and one with nobody in it fails and can be retried', async () => {
  const [first, second] = [await upload(short), await upload(short)];
  let mostWorkers = 0;
  const failed = await reviewWhen(ann, second, (review) => {
    mostWorkers = Math.max(mostWorkers, workerCount());
    return isOver(review);
  });
  expect(mostWorkers).toBe(1);
  expect(failed).toMatchObject({ status: 'failed', feedback: [], ...FAILURES.noPlayer });
  expect(await ann.get(`/videos/${first.id}`)).toMatchObject({ status: 'failed' });

  const retry = () => ann.post(`/videos/${first.id}/retry`);
  expect(await retry()).toMatchObject({ status: 'analysing', failureReason: null });
  expect(await retry()).toMatchObject({ status: 'analysing' });
  expect(await reviewWhen(ann, first, isOver)).toMatchObject(FAILURES.noPlayer);
});

test.each([
  [95, /^You bent your knees deeply/],
  [172, /legs looked fairly straight/],
])('a drawn serve with the knees at %i° is told so', async (kneeAngle, remark) => {
  const form = clipForm(await serveClip(kneeAngle), { stroke: 'serve' });
  const review = await reviewWhen(ann, await ann.post('/videos', form), isOver);
  expect(review).toMatchObject({
    status: 'done',
    failureReason: null,
    feedback: [expect.stringMatching(remark), expect.stringContaining('arm was stretched out')],
  });
  const [, measured] = /about (\d+)°/.exec(review.feedback[0]);
  expect(Math.abs(measured - kneeAngle)).toBeLessThanOrEqual(10);
});

test.each([
  ['review', ({ id }) => `/videos/${id}`],
  ['account', () => '/me'],
])('deleting the %s in mid-analysis removes the clip and ends the work', async (_what, pathOf) => {
  const review = await analysing(long);
  // Paused, so that it can end only by being killed.
  process.kill(workerIds()[0], 'SIGSTOP');
  await ann.delete(pathOf(review));
  await until(() => workerCount() === 0);
  expect(await mediaFiles(server.dataDir)).not.toContain(review.id);
  expect(await reviews().countDocuments({ userId: ann.id })).toBe(0);
});

test.each([
  ['SIGTERM', 0],
  ['SIGKILL', 1],
])('a job outlives a server that gets %s', async (signal, attempts) => {
  const review = await analysing(await clipBytes(8));
  await server.process.stop(signal);
  expect(workerCount()).toBe(0);
  expect(await reviews().findOne({ _id: review.id })).toMatchObject({
    status: 'analysing',
    attempts,
  });
  await restartServer();
  expect(await reviewWhen(ann, review, isOver)).toMatchObject(FAILURES.noPlayer);
});

test('a clip that has outlived three servers is given up', async () => {
  const review = await upload(long);
  await server.process.stop();
  await reviews().updateOne({ _id: review.id }, { $set: { attempts: 3 } });
  await restartServer();
  expect(await reviewWhen(ann, review, isOver)).toMatchObject(FAILURES.crashed);
});

test('two servers never take the same job', async () => {
  await server.addServer();
  const review = await reviewWhen(ann, await upload(await clipBytes(8)), isOver);
  expect(await reviews().findOne({ _id: review.id })).toMatchObject({ attempts: 1 });
});
