import { createRequire } from 'node:module';
import path from 'node:path';
import { rootDir, runNode } from './run.js';

export const frontendDir = path.join(rootDir, 'frontend');

/** Expo exports only to a folder inside the app, and this one is ignored by git and Metro. */
export const scratchDir = path.join(frontendDir, '.expo');

export function runExpo(args, { env, ...options }) {
  const cli = createRequire(path.join(frontendDir, 'index.js')).resolve('expo/bin/cli');
  return runNode(`expo ${args[0]}`, [cli, ...args], {
    cwd: frontendDir,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}
