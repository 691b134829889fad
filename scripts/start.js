import { afterInstall, freshWebApp } from './lib/task.js';

await afterInstall(async () => {
  const { settingsWithFreePort } = await import('../backend/src/web/listener.js');
  // A wrong setting or a busy port is better heard about before the build than after it.
  await settingsWithFreePort(process.env);
  await freshWebApp();
  const { serve } = await import('../backend/src/cli/serve.js');
  await serve(process.env);
});
