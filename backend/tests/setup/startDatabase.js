import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startEmbeddedDatabase } from '../../src/database/embedded.js';

export default async function startDatabase() {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'doubles-tests-'));
  const { uri, stop } = await startEmbeddedDatabase({ dataDir, mongodBin: process.env.MONGOD_BIN });
  process.env.TEST_MONGODB_URI = uri;
  globalThis.stopTestDatabase = async () => {
    await stop();
    await rm(dataDir, { recursive: true, force: true });
  };
}
