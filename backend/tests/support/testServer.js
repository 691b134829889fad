import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { launch, whenReady } from '../../../scripts/lib/serverProcess.js';
import { apiCaller } from '../../../scripts/lib/apiCaller.js';
import { startMailbox } from './mailbox.js';

/**
 * A real server process with a mailbox and a temporary data folder. Without `MONGODB_URI` in `env`
 * it runs a database of its own; with it, `addServer` starts another process on the same data.
 */
export async function startTestServer(env = {}) {
  const mailbox = await startMailbox();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'doubles-server-'));
  const jwtSecret = randomBytes(32).toString('hex');
  const launched = [];

  async function addServer() {
    const server = launch({
      DATA_DIR: dataDir,
      SMTP_URL: mailbox.url,
      JWT_SECRET: jwtSecret,
      ...env,
    });
    launched.push(server);
    return whenReady(server);
  }

  async function stop() {
    await Promise.all([mailbox.stop(), ...launched.map((server) => server.stop())]);
    await rm(dataDir, { recursive: true, force: true });
  }

  try {
    const first = await addServer();
    const { url } = first;
    const visitor = apiCaller(url);
    return { url, process: first, visitor, mailbox, dataDir, jwtSecret, addServer, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
