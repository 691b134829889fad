import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { writeHashed } from './files.js';

const FOLDER = '/_expo/static/js/web/';
const SCRIPT_TAG = /<script src="[^"]*\/([^"/]+)" defer><\/script>\s*/g;

/**
 * Expo makes the page load whatever two later downloads share, which here is most of the app. This
 * moves that code into `main`, which always comes before the others. Gives the page with one script.
 */
export async function regroupScripts(dir, page) {
  const folder = path.join(dir, FOLDER);
  const take = async (names) => {
    const files = names.map((name) => path.join(folder, name));
    const texts = await Promise.all(files.map((file) => readFile(file, 'utf8')));
    await Promise.all(files.map((file) => rm(file)));
    return texts.join('\n');
  };
  const inPage = [...page.matchAll(SCRIPT_TAG)].map(([, name]) => name);
  const shared = inPage.filter((name) => name.startsWith('__common-'));
  const oldMain = (await readdir(folder)).find((name) => name.startsWith('main-'));

  const main = await writeHashed(folder, 'main.js', await take([...shared, oldMain]));
  const firstCode = await take(inPage.filter((name) => !shared.includes(name)));
  const first = await writeHashed(folder, 'index.js', firstCode.replaceAll(oldMain, main));
  return page
    .replace(SCRIPT_TAG, '')
    .replace('</head>', `<script src="${FOLDER}${first}" defer></script></head>`);
}
