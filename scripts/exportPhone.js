// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './lib/expo.js';
import { afterInstall } from './lib/task.js';

// The Hermes compiler is not published for Linux or Windows on Arm.
const bytecode = process.arch === 'x64' || process.platform === 'darwin' ? [] : ['--no-bytecode'];
const platforms = ['--platform', 'ios', '--platform', 'android'];

await afterInstall(async () => {
  // Metro caches in the temporary folder, and a shared cache would keep an earlier API address.
  const cacheDir = await mkdtemp(path.join(tmpdir(), 'doubles-export-'));
  try {
    await runExpo(['export', ...platforms, ...bytecode, '--output-dir', 'dist-phone'], {
      env: {
        NODE_ENV: 'production',
        EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://tennis.example',
        TMPDIR: cacheDir,
        TEMP: cacheDir,
      },
    });
  } finally {
    await rm(cacheDir, { recursive: true, force: true });
  }
});
