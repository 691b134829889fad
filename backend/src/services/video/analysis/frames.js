import { readFile } from 'node:fs/promises';
import { readClipSeconds } from '../clipLength.js';
import { loadFfmpeg } from './ffmpeg.js';
import { FRAMES_PER_SECOND } from './sampling.js';

// These two bound the memory used, whatever a file claims to hold.
const MAX_FRAMES = 21 * FRAMES_PER_SECOND;
const MAX_PIXELS = 4096 * 3072;
const LONGEST_SIDE = 480;
const MIN_DECODED_SHARE = 0.9;
// A truncated file decodes as a shorter clip, and only FFmpeg's log gives it away.
const CUT_SHORT = /partial file|File ended prematurely/;

const DECODE_ARGUMENTS = [
  ['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska'],
  ['-max_pixels', String(MAX_PIXELS)],
  // Deblocking is lost when a frame is shrunk, so skipping it only saves time.
  ['-skip_loop_filter', 'all'],
  ['-i', '/clip', '-frames:v', String(MAX_FRAMES), '-pix_fmt', 'rgb24'],
  // `dar` is the shape as played, which differs from the stored one when pixels aren't square.
  [
    '-vf',
    `fps=${FRAMES_PER_SECOND},` +
      `scale=w='${LONGEST_SIDE}*min(1,dar)':h='${LONGEST_SIDE}/max(1,dar)':flags=area`,
  ],
  '/frames/%04d.ppm',
].flat();

function takeFrame(files, name) {
  const bytes = files.readFile(`/frames/${name}`);
  files.unlink(`/frames/${name}`);
  const start = String.fromCharCode(...bytes.subarray(0, 20));
  const [header, width, height] = /^P6\s(\d+) (\d+)\s255\s/.exec(start);
  return { width: Number(width), height: Number(height), pixels: bytes.subarray(header.length) };
}

/**
 * A clip as small upright RGB frames, or null when it can't be read to the end.
 * `onProgress` hears the share decoded so far.
 */
export async function decodeFrames(path, onProgress) {
  const seconds = await readClipSeconds(path);
  if (seconds === null) return null;
  const expected = Math.min(seconds * FRAMES_PER_SECOND, MAX_FRAMES);

  const ffmpeg = await loadFfmpeg();
  ffmpeg.FS.writeFile('/clip', await readFile(path), { canOwn: true });
  ffmpeg.FS.mkdir('/frames');
  const frameNames = () => ffmpeg.FS.readdir('/frames').filter((name) => name.endsWith('.ppm'));
  let cutShort = false;
  ffmpeg.setLogger(({ message }) => (cutShort ||= CUT_SHORT.test(message)));
  ffmpeg.setProgress(() => onProgress(Math.min(1, frameNames().length / expected)));
  ffmpeg.exec(...DECODE_ARGUMENTS);
  ffmpeg.FS.unlink('/clip');

  const names = frameNames().sort();
  if (cutShort || names.length < expected * MIN_DECODED_SHARE) return null;
  return names.map((name) => takeFrame(ffmpeg.FS, name));
}
