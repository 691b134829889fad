import { execFileSync, spawn } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { constants, getPriority, tmpdir } from 'node:os';
import { join } from 'node:path';
import { analyseClip } from '../../src/services/video/analysis/analyseClip.js';
import { FAILURES } from '../../src/services/video/analysis/failures.js';
import { decodeFrames } from '../../src/services/video/analysis/frames.js';
import { readClipSeconds } from '../../src/services/video/clipLength.js';
import { writeClip, writeSoundOnly } from '../support/videoClips.js';

// The worker gives way to everything else, so it is slow while other tests are running.
const PATIENCE_MS = 120_000;

let folder;
let worker;
const at = (name) => join(folder, name);
const noteWorker = (message) => (worker = message.process);
const analyse = (name, options) => analyseClip({ path: at(name), stroke: 'serve', ...options });

beforeAll(async () => {
  subscribe('child_process', noteWorker);
  folder = await mkdtemp(join(tmpdir(), 'video-'));
  for (const format of ['mp4', 'webm']) {
    const bytes = await readFile(await writeClip(at(`clip.${format}`), { seconds: 3 }));
    await writeFile(at(`cut.${format}`), bytes.subarray(0, bytes.length * 0.7));
  }
  await writeClip(at('long.mp4'), { seconds: 30, size: '120x160' });
  await writeSoundOnly(at('sound.mp4'), { seconds: 4 });
  await writeFile(at('junk.mp4'), 'Not a video. '.repeat(500));
  await writeFile(at('empty.mp4'), '');
  await writeFile(at('playlist.mp4'), '#EXTM3U\n#EXTINF:3,\nclip.mp4\n#EXT-X-ENDLIST\n');
});

afterAll(async () => {
  unsubscribe('child_process', noteWorker);
  await rm(folder, { recursive: true });
});

describe('the length of a clip', () => {
  test.each([
    ['clip.mp4', 3],
    ['clip.webm', 3],
    ['long.mp4', 30],
  ])('%s is %d seconds', async (name, seconds) => {
    expect(await readClipSeconds(at(name))).toBeCloseTo(seconds);
  });

  test.each(['sound.mp4', 'junk.mp4', 'empty.mp4', 'playlist.mp4'])('%s has none', async (name) => {
    expect(await readClipSeconds(at(name))).toBeNull();
  });

  test('a missing file is an error, not a verdict', async () => {
    await expect(readClipSeconds(at('gone.mp4'))).rejects.toMatchObject({ code: 'ENOENT' });
  });
});

test('frames keep their shape, and stop at 21 seconds', async () => {
  const frames = await decodeFrames(at('long.mp4'), () => {});
  expect(frames).toHaveLength(21 * 15);
  expect(frames[0]).toMatchObject({ width: 360, height: 480 });
  expect(frames[0].pixels.length).toBe(360 * 480 * 3);
});

test.each(['clip.mp4', 'clip.webm'])(
  '%s, with nobody in it, is read to the end and gets no feedback',
  async (name) => {
    const shares = [];
    const outcome = await analyse(name, { onProgress: (share) => shares.push(share) });
    expect(outcome).toEqual(FAILURES.noPlayer);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect(shares.at(-1)).toBe(1);
  },
  PATIENCE_MS,
);

test.each(['junk.mp4', 'sound.mp4', 'cut.mp4', 'cut.webm'])(
  '%s is unreadable',
  async (name) => {
    expect(await analyse(name)).toEqual(FAILURES.unreadable);
  },
  PATIENCE_MS,
);

describe('the worker', () => {
  test(
    'runs at low priority, and an abort kills it',
    async () => {
      const controller = new AbortController();
      const onProgress = () => controller.abort();
      const analysis = analyse('long.mp4', { signal: controller.signal, onProgress });
      expect(getPriority(worker.pid)).toBe(constants.priority.PRIORITY_LOW);
      await expect(analysis).rejects.toMatchObject({ name: 'AbortError' });
      expect(worker.signalCode).toBe('SIGKILL');
    },
    PATIENCE_MS,
  );

  test('is not started after an abort', async () => {
    worker = null;
    const analysis = analyse('clip.mp4', { signal: AbortSignal.abort() });
    await expect(analysis).rejects.toMatchObject({ name: 'AbortError' });
    expect(worker).toBeNull();
  });

  test('is killed at the time limit', async () => {
    expect(await analyse('long.mp4', { timeLimitMs: 50 })).toEqual(FAILURES.timedOut);
    expect(worker.signalCode).toBe('SIGKILL');
  });

  test('fails the review when it dies', async () => {
    const analysis = analyse('long.mp4');
    process.kill(worker.pid, 'SIGKILL');
    expect(await analysis).toEqual(FAILURES.crashed);
  });

  test.each([0, 1000])('dies with a parent that is killed after %d ms', async (delay) => {
    // Nothing writes to this pipe, so the worker would wait on it for ever.
    const pipe = at(`pipe-${delay}`);
    execFileSync('mkfifo', [pipe]);
    const module = new URL('../../src/services/video/analysis/analyseClip.js', import.meta.url);
    const script = `
      import { analyseClip } from ${JSON.stringify(module)};
      analyseClip({ path: process.argv[1], stroke: 'serve' });
      setTimeout(() => process.kill(process.pid, 'SIGKILL'), ${delay});`;
    const parent = spawn(process.execPath, ['--input-type=module', '-e', script, pipe]);
    // The worker shares its parent's stderr, so this waits for both to have gone.
    expect(await once(parent, 'close')).toEqual([null, 'SIGKILL']);
  });
});
