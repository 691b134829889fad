import { setTimeout as pause } from 'node:timers/promises';
import { launch, whenReady } from '../../../scripts/lib/serverProcess.js';

/** Starts real server processes, and stops those that a test leaves running. */
export function serverProcesses() {
  const launched = [];
  afterEach(() => Promise.all(launched.splice(0).map((server) => server.stop())), 30_000);

  function begin(env, options) {
    launched.push(launch({ RATE_LIMITS: 'off', ...env }, options));
    return launched.at(-1);
  }
  return {
    start: (env, options) => whenReady(begin(env, options)),
    run: (env, ...args) => begin(env, { args }).ended,
  };
}

export async function until(isDone) {
  const deadline = Date.now() + 60_000;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`Still waiting for ${isDone}`);
    await pause(20);
  }
}

export function expectStartupError({ code, output }, sentence) {
  expect(output).toMatch(sentence);
  expect(output).not.toMatch(/^\s+at /m);
  expect(code).toBe(1);
}
