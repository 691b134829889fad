import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { defaultWebDir } from '../backend/src/config/folders.js';
import { startTestServer } from '../backend/tests/support/testServer.js';
import { addCompressedCopies, addServiceWorker } from '../scripts/web/finish.js';
import { expect, test } from './support/fixtures.js';

const isPlainFile = (file) => !/(\.br|\.gz|sw\.js)$/.test(file);

test('the stored web app picks up a new release by itself, while it is out of sight', async ({
  openPhone,
}) => {
  const webDir = await mkdtemp(path.join(tmpdir(), 'doubles-release-'));
  const built = process.env.WEB_DIR ?? defaultWebDir;
  await cp(built, webDir, { recursive: true });
  const server = await startTestServer({ WEB_DIR: webDir });
  try {
    const page = await openPhone({ origin: server.url });
    await expect
      .poll(() => page.evaluate('navigator.serviceWorker.controller?.state'))
      .toBe('activated');

    const next = path.join(webDir, '.next');
    await cp(built, next, { recursive: true, filter: isPlainFile });
    const html = await readFile(path.join(next, 'index.html'), 'utf8');
    await writeFile(
      path.join(next, 'index.html'),
      html.replace('<body>', '<body id="new-release">'),
    );
    await addServiceWorker(next);
    await addCompressedCopies(next);
    await cp(next, webDir, { recursive: true });

    await expect(async () => {
      await showOrHide(page, 'hidden');
      await showOrHide(page, 'visible');
      await expect(page.locator('#new-release')).toHaveCount(1, { timeout: 1000 });
    }).toPass({ timeout: 30_000 });
  } finally {
    await server.stop();
    await rm(webDir, { recursive: true });
  }
});

// Headless Chromium keeps every page visible, so this says what a phone's browser would.
const showOrHide = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
