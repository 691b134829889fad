import { createRequire } from 'node:module';
import path from 'node:path';
import { rootDir, runNode } from './run.js';

export const frontendDir = path.join(rootDir, 'frontend');

/** Expo exports only to a folder inside the app, and this one is ignored by git and Metro. */
export const scratchDir = path.join(frontendDir, '.expo');

/** The `runExpo` arguments that serve the app to a phone, given the user's own `args` and `env`. */
export function phoneCommand(args, env, apiPort) {
  // Expo would choose a development build, because expo-dev-client is installed.
  const hasTarget = args.some((arg) => ['--dev-client', '-d', '--go', '-g'].includes(arg));
  return [
    ['start', ...(hasTarget ? [] : ['--go']), ...args],
    {
      stdio: 'inherit',
      env: {
        // Expo Go on an iPhone needs the CLI signed in, which it can't be while offline.
        EXPO_OFFLINE: env.EXPO_OFFLINE || '1',
        EXPO_PUBLIC_API_PORT: String(apiPort),
        PORT: undefined,
      },
    },
  ];
}

export function runExpo(args, { env, ...options }) {
  const cli = createRequire(path.join(frontendDir, 'index.js')).resolve('expo/bin/cli');
  return runNode(`expo ${args[0]}`, [cli, ...args], {
    cwd: frontendDir,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}
