import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { loadFfmpeg } from '../../src/services/video/analysis/ffmpeg.js';

const ENCODERS = {
  // With its index first, an MP4 that is cut short still opens, like a broken-off copy.
  '.mp4': '-c:v libx264 -preset ultrafast -pix_fmt yuv420p -movflags +faststart',
  '.webm': '-c:v libvpx -deadline realtime -cpu-used 8',
};

async function encode(path, command) {
  const ffmpeg = await loadFfmpeg();
  const output = `/clip${extname(path)}`;
  const status = ffmpeg.exec(...command.split(' '), output);
  if (status !== 0) throw new Error(`FFmpeg could not make ${path} with: ${command}`);
  await writeFile(path, ffmpeg.FS.readFile(output));
  return path;
}

/**
 * Writes a moving test card with nobody in it, and returns its path. The path's ending picks
 * the format: `.mp4` (H.264) or `.webm` (VP8, which every build of Chromium plays).
 */
export const writeClip = (path, { seconds, size = '160x120' }) =>
  encode(path, `-f lavfi -i testsrc=d=${seconds}:s=${size}:r=10 ${ENCODERS[extname(path)]}`);

/** Writes an `.mp4` that holds sound and no picture, and returns its path. */
export const writeSoundOnly = (path, { seconds }) =>
  encode(path, `-f lavfi -i sine=d=${seconds} -c:a aac`);
