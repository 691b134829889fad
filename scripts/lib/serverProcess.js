import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { rootDir } from './run.js';

export const CLI = path.join(rootDir, 'backend', 'src', 'cli', 'index.js');

// Left out, so that a trial run never touches the database or mail server of a real one.
const REAL_SETTINGS =
  /^(DATA_DIR|MONGODB_URI|SMTP_URL|PUBLIC_URL|JWT_SECRET|NODE_ENV|WEB_DIR|RATE_LIMITS)$/;

export const withoutRealSettings = (env) =>
  Object.fromEntries(Object.entries(env).filter(([name]) => !REAL_SETTINGS.test(name)));

/** Starts the server's command on loopback and a free port, and collects what it prints. */
export function launch(env, { command = [process.execPath, CLI], args = [], ...options } = {}) {
  const child = spawn(command[0], [...command.slice(1), ...args], {
    env: { ...withoutRealSettings(process.env), HOST: '127.0.0.1', PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    ...options,
  });
  let output = '';
  let isOver = false;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  // The watchdog shares the pipes, so this also waits for the database to go.
  const ended = new Promise((resolve) => {
    child.on('close', (code) => {
      isOver = true;
      resolve({ code, output });
    });
  });

  async function waitFor(pattern, from = 0) {
    const deadline = Date.now() + 120_000;
    while (!pattern.test(output.slice(from))) {
      if (isOver || Date.now() > deadline) throw new Error(`No ${pattern} in:\n${output}`);
      await pause(10);
    }
    return output.slice(from).match(pattern);
  }
  const stop = (signal) => {
    child.kill(signal);
    return ended;
  };
  return { pid: child.pid, ended, stop, waitFor, printedLength: () => output.length };
}

export async function whenReady(server) {
  const [, url] = await server.waitFor(/On this computer: (\S+)\n/);
  return { ...server, url };
}

/** Runs `job` against a server, and stops the server however the job ends. */
export async function withServer(env, job, options) {
  const server = launch(env, options);
  try {
    return await job(await whenReady(server));
  } finally {
    await server.stop();
  }
}
