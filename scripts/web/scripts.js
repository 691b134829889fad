import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { writeHashed } from './files.js';

const FOLDER = '/_expo/static/js/web/';
const SCRIPT_TAG = /<script src="[^"]*\/([^"/]+)" defer><\/script>\s*/g;
const START_CALLS = /(^__r\(\d+\);\n?)+(?![^]*^__r\()/m;

// Started from the script's top level, the first Error that a library makes would have V8 parse the
// whole file again for its stack trace. This also lets any later script in the page arrive first.
const startedLater = (code) =>
  code.replace(START_CALLS, 'addEventListener("DOMContentLoaded",()=>{$&});');

const HEAD_START_TAG = /<script src="[^"]*" async><\/script>/;

/** A script of one line, which has `main` fetched beside the first download for someone signed in. */
async function headStartTag(folder, main) {
  const link = JSON.stringify({ rel: 'preload', as: 'script', href: FOLDER + main });
  const code = `localStorage.token&&document.head.append(Object.assign(document.createElement("link"),${link}))`;
  return `<script src="${FOLDER}${await writeHashed(folder, 'head-start.js', code)}" async></script>`;
}

const scriptTag = (name) => `<script src="${FOLDER}${name}" defer></script>`;
const findMain = async (dir) =>
  (await readdir(path.join(dir, FOLDER))).find((name) => /^main-.*\.js$/.test(name));

/** The page for a browser that has the whole app stored, and so gains nothing by waiting for `main`. */
export async function withMainScript(dir, page) {
  const main = await findMain(dir);
  return page.replace(HEAD_START_TAG, '').replace('</head>', `${scriptTag(main)}</head>`);
}

/**
 * Expo makes the page load whatever two later downloads share, which here is most of the app. This
 * moves that code into `main`, which always comes before the others. Gives the page to match.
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
  const oldMain = await findMain(dir);

  const main = await writeHashed(folder, 'main.js', await take([...shared, oldMain]));
  const firstCode = await take(inPage.filter((name) => !shared.includes(name)));
  const first = await writeHashed(
    folder,
    'index.js',
    startedLater(firstCode.replaceAll(oldMain, main)),
  );
  const tags = scriptTag(first) + (await headStartTag(folder, main));
  return page.replace(SCRIPT_TAG, '').replace('</head>', `${tags}</head>`);
}
