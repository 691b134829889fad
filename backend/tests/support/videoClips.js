import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { loadFfmpeg } from '../../src/services/video/analysis/ffmpeg.js';

const ENCODERS = {
  // With its index first, an MP4 that is cut short still opens, like a broken-off copy.
  '.mp4': '-c:v libx264 -preset ultrafast -pix_fmt yuv420p -movflags +faststart',
  // No browser plays this one.
  '.mov': '-c:v prores',
  '.webm': '-c:v libvpx -deadline realtime -cpu-used 8',
};

async function encode(ending, command, input) {
  const ffmpeg = await loadFfmpeg();
  if (input) ffmpeg.FS.writeFile('/input', input);
  const output = `/clip${ending}`;
  const status = ffmpeg.exec(...command.split(' '), output);
  if (status !== 0) throw new Error(`FFmpeg could not make a clip with: ${command}`);
  return Buffer.from(ffmpeg.FS.readFile(output));
}

async function write(path, command) {
  await writeFile(path, await encode(extname(path), command));
  return path;
}

/** The bytes of a WebM clip that shows these JPEG pictures, 15 a second. */
export const encodeFrames = (pictures) =>
  encode('.webm', `-f mjpeg -r 15 -i /input ${ENCODERS['.webm']} -b:v 2M`, Buffer.concat(pictures));

/** The bytes of a clip played over and over, as 1080p H.264 at 30 frames a second. */
export const asPhoneClip = (clip, { seconds }) =>
  encode(
    '.mp4',
    `-stream_loop -1 -i /input -t ${seconds} -vf scale=-2:1080,pad=1920:1080:-1,fps=30 ${ENCODERS['.mp4']}`,
    clip,
  );

/**
 * Writes a moving test card with nobody in it, and returns its path. The path's ending picks
 * the format: `.mp4` (H.264), `.mov` (ProRes) or `.webm` (VP8, which every build of Chromium plays).
 */
export const writeClip = (path, { seconds, size = '160x120' }) =>
  write(path, `-f lavfi -i testsrc=d=${seconds}:s=${size}:r=10 ${ENCODERS[extname(path)]}`);

/** Writes an `.mp4` that holds sound and no picture, and returns its path. */
export const writeSoundOnly = (path, { seconds }) =>
  write(path, `-f lavfi -i sine=d=${seconds} -c:a aac`);
