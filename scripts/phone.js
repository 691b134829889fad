import { phoneCommand, runExpo } from './lib/expo.js';
import { afterInstall } from './lib/task.js';

const isAnswering = (url) =>
  fetch(`${url}/api/health`, { signal: AbortSignal.timeout(2000) })
    .then((response) => response.json())
    .then((reply) => reply.data.status === 'ok')
    .catch(() => false);

/** Uses the API that is already running on PORT, or starts one for as long as Expo runs. */
async function ensureApi() {
  const { localUrl } = await import('../backend/src/config/addresses.js');
  const { readSettings } = await import('../backend/src/config/settings.js');
  const settings = readSettings(process.env);
  if (await isAnswering(localUrl(settings))) {
    console.log(`Using the API that is running on port ${settings.port}.`);
    return { settings };
  }
  const { startServer } = await import('../backend/src/server.js');
  const api = await startServer(process.env);
  console.log(`Started the API on port ${api.settings.port}.`);
  if (!settings.smtpUrl) console.log('Sign-in codes are printed here.');
  return api;
}

await afterInstall(async () => {
  const api = await ensureApi();
  try {
    await runExpo(...phoneCommand(process.argv.slice(2), process.env, api.settings.port));
  } finally {
    await api.stop?.();
  }
});
