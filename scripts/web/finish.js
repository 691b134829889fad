import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { PREVIEW_IMAGE } from '../../backend/src/web/invitationPage.js';
import { HASHED_NAME } from '../../backend/src/web/webApp.js';
import { filesUnder } from './files.js';
import { withMainScript } from './scripts.js';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ico)$/;

const STORED_PAGE = 'stored.html';

export async function addServiceWorker(dir) {
  const page = await readFile(path.join(dir, 'index.html'), 'utf8');
  await writeFile(path.join(dir, STORED_PAGE), await withMainScript(dir, page));
  const { warnings } = await generateSW({
    swDest: path.join(dir, 'sw.js'),
    globDirectory: dir,
    globPatterns: ['**/*'],
    // The default list leaves out pictures that Expo puts under a node_modules path.
    globIgnores: [
      'metadata.json',
      PREVIEW_IMAGE.path.slice(1),
      // Large, and only an upload, which needs a connection, ever fetches it.
      '**/clipReader-*.js',
    ],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // Lets the worker take these from the browser's cache, so a first visit downloads them once.
    dontCacheBustURLsMatching: HASHED_NAME,
    directoryIndex: STORED_PAGE,
    navigateFallback: `/${STORED_PAGE}`,
    navigateFallbackDenylist: [/^\/api\//],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline: ${warnings.join(' ')}`);
}

async function compress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  // Browsers ask for brotli only over HTTPS, so phones on the club's Wi-Fi get this one.
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export const addCompressedCopies = (dir) =>
  Promise.all(
    filesUnder(dir)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(compress),
  );
