// Runs before anything is installed, so it imports only Node's own modules.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '../../backend/src/config/operatorError.js';

export const rootDir = path.resolve(fileURLToPath(import.meta.url), '../../..');

/** Runs a Node program to its end, and takes it along if this process is stopped. */
export async function runNode(label, args, { env, ...options } = {}) {
  const child = spawn(process.execPath, args, {
    cwd: rootDir,
    // Progress goes to stderr, as `npm pack` keeps stdout for its own answer.
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, ...env },
    ...options,
  });
  const passOn = (signal) => child.kill(signal);
  process.on('SIGINT', passOn).on('SIGTERM', passOn);
  const [code] = await once(child, 'exit');
  process.off('SIGINT', passOn).off('SIGTERM', passOn);
  if (child.killed) throw new OperatorError(`${label} was stopped.`);
  if (code !== 0) throw new OperatorError(`${label} failed. The reason is above.`);
}

/** Starts npm by its script, because on Windows the `npm` command needs a shell. */
export function runNpm(args, options) {
  const npm = process.env.npm_execpath;
  if (!npm) throw new OperatorError('Start this with "npm run", which tells it where npm is.');
  return runNode(`npm ${args[0]}`, [npm, ...args], options);
}
