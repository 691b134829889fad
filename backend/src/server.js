import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { CLIP_LIMITS } from '@doubles/rules';
import { buildApp } from './app.js';
import { OperatorError } from './config/operatorError.js';
import { startEmbeddedDatabase } from './database/embedded.js';
import { occupyDatabase } from './database/occupancy.js';
import { closeDatabase, openDatabase } from './models/connection.js';
import { startVideoRunner } from './services/video/runner.js';
import { logger } from './utils/logger.js';
import { drain, listen, settingsWithFreePort } from './web/listener.js';

/** Starts each part in order. `stop` ends them in reverse, as does a failure on the way. */
export async function startServer(env) {
  const settings = await settingsWithFreePort(env);
  logger.level = settings.logLevel;
  const started = [];
  const stop = async () => {
    while (started.length > 0) await started.pop()();
  };
  try {
    const embedded = settings.mongodbUri ? undefined : await startEmbeddedDatabase(settings);
    if (embedded) started.push(embedded.stop);
    const uri = settings.mongodbUri ?? embedded.uri;
    const serverId = `doubles-${randomUUID()}`;
    started.push(await occupyDatabase(uri, serverId));

    started.push(closeDatabase);
    await openDatabase(uri, serverId).catch((error) => {
      throw new OperatorError(`The database could not be opened. ${error.message}`);
    });

    const patience = { requestTimeout: CLIP_LIMITS.uploadMs };
    const server = await listen(createServer(patience, buildApp(settings)), settings);
    started.push(() => drain(server));
    // Last, so that it stops first: Ctrl-C also kills its worker, which is no fault of the clip.
    started.push(startVideoRunner(settings));
  } catch (error) {
    await stop();
    throw error;
  }
  return { settings, stop };
}
