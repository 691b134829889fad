import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { rootDir } from '../lib/run.js';
import { withoutRealSettings, withServer } from '../lib/serverProcess.js';
import { afterInstall, freshWebApp } from '../lib/task.js';
import { enterSampleGroup, SAMPLE_LOGINS } from './sampleGroup.js';

const DATA_DIR = path.join(rootDir, 'data-demo');

/** The folder gets its name only when it is whole, so a cut-off run starts afresh. */
async function makeSampleData() {
  console.log('Making the sample group.');
  const unfinished = await mkdtemp(`${DATA_DIR}-`);
  try {
    await withServer({ DATA_DIR: unfinished, RATE_LIMITS: 'off' }, enterSampleGroup);
    await rename(unfinished, DATA_DIR);
  } finally {
    await rm(unfinished, { recursive: true, force: true });
  }
}

await afterInstall(async () => {
  await freshWebApp();
  if (!existsSync(DATA_DIR)) await makeSampleData();
  const { serve } = await import('../../backend/src/cli/serve.js');
  const kept = { PUBLIC_URL: process.env.PUBLIC_URL, WEB_DIR: process.env.WEB_DIR };
  await serve({ ...withoutRealSettings(process.env), ...kept, DATA_DIR });
  console.log(
    `Sign in as ${SAMPLE_LOGINS.admin} (an admin) or ${SAMPLE_LOGINS.member} (a member).`,
  );
  console.log('The code appears below. Delete data-demo/ to start again.\n');
});
