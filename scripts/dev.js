// The server and the web app, each following its source. The database outlives their restarts.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './lib/expo.js';
import { rootDir, runNode } from './lib/run.js';
import { afterInstall } from './lib/task.js';

const envFile = path.join(rootDir, '.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

await afterInstall(async () => {
  const { settingsWithFreePort } = await import('../backend/src/web/listener.js');
  const { startEmbeddedDatabase } = await import('../backend/src/database/embedded.js');
  const settings = await settingsWithFreePort(process.env);
  const database = settings.mongodbUri ? undefined : await startEmbeddedDatabase(settings);
  const port = String(settings.port);
  const ending = new AbortController();
  const { signal } = ending;
  const parts = [
    runNode('The server', ['--watch', '--watch-preserve-output', 'backend/src/index.js'], {
      env: { PORT: port, MONGODB_URI: settings.mongodbUri ?? database.uri },
      signal,
    }),
    runExpo(['start', '--web', ...process.argv.slice(2)], {
      stdio: 'inherit',
      env: { EXPO_PUBLIC_API_PORT: port, PORT: undefined },
      signal,
    }),
  ];
  try {
    await Promise.race(parts);
  } finally {
    ending.abort();
    await Promise.allSettled(parts);
    await database?.stop();
  }
});
