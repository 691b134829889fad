import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import express from 'express';
import request from 'supertest';
import { contentHash } from '../../../scripts/web/files.js';
import { addCompressedCopies, addServiceWorker } from '../../../scripts/web/finish.js';
import { webAppRouter } from '../../src/web/webApp.js';
import { temporaryFolders } from './folders.js';

const HASH = '0123456789abcdef0123456789abcdef';
const SCRIPT = `/_expo/static/js/web/index-${HASH}.js`;
const MAIN = `/_expo/static/js/web/main-${HASH}.js`;
const FONT = `/assets/__node_modules/node_modules/icons/Feather.${HASH}.ttf`;
const FILES = {
  '/index.html': '<head></head><p>The app</p>',
  [MAIN]: 'more();',
  [SCRIPT]: 'start();',
  [FONT]: 'glyphs',
};

const newFolder = temporaryFolders();
const serving = (webDir) => request(express().use(webAppRouter({ webDir })));

function exportedApp() {
  const dir = newFolder();
  for (const [name, text] of Object.entries(FILES)) {
    mkdirSync(path.dirname(dir + name), { recursive: true });
    writeFileSync(dir + name, text);
  }
  return dir;
}

describe('a built web app', () => {
  let dir;
  beforeAll(async () => {
    dir = exportedApp();
    await addServiceWorker(dir);
    await addCompressedCopies(dir);
  });

  test.each(['/', '/join/ABC234', '/join/ABC234.', '/matches/1?from=a.js', '/join/%E0%A4%A'])(
    'answers the page address %s with the app, checked on each visit',
    async (address) => {
      const page = await serving(dir).get(address).expect(200);
      expect(page.text).toBe(FILES['/index.html']);
      expect(page.headers['cache-control']).toBe('no-cache');
    },
  );

  test.each([
    ['gzip, deflate, br', 'br'],
    ['gzip, deflate', 'gzip'],
    ['identity', undefined],
  ])('sends a script to a browser that accepts %s, to keep', async (accepted, encoding) => {
    const script = await serving(dir).get(SCRIPT).set('Accept-Encoding', accepted).buffer();
    expect(script.text).toBe(FILES[SCRIPT]);
    expect(script.headers['content-encoding']).toBe(encoding);
    expect(script.headers['cache-control']).toContain('immutable');
  });

  test.each(['/_expo/static/js/web/old.js', '/assets/gone.ttf', '/favicon.ico', '/api/nothing'])(
    'answers %s with 404 and not with the app',
    (address) => serving(dir).get(address).expect(404),
  );

  test('has a service worker that stores every file and is never cached itself', async () => {
    await serving(dir).get('/sw.js').expect(200).expect('Cache-Control', 'no-cache');
    const worker = readFileSync(path.join(dir, 'sw.js'), 'utf8');
    for (const name of Object.keys(FILES)) expect(worker).toContain(`"${name.slice(1)}"`);
  });

  test('stores a page that loads the second download at once', async () => {
    expect(readFileSync(path.join(dir, 'sw.js'), 'utf8')).toContain('"/stored.html"');
    expect((await serving(dir).get('/stored.html')).text).toContain(`<script src="${MAIN}" defer>`);
  });
});

test('with no build, a page says how to make one', () =>
  serving(newFolder())
    .get('/')
    .expect(503, /npm start/));

test('the source hash follows content and names, not times', () => {
  const dir = exportedApp();
  const hash = () => contentHash(dir, ['.']);
  const original = hash();

  writeFileSync(dir + SCRIPT, 'stops();');
  expect(hash()).not.toBe(original);
  writeFileSync(dir + SCRIPT, FILES[SCRIPT]);
  expect(hash()).toBe(original);
  renameSync(dir + SCRIPT, `${dir + SCRIPT}x`);
  expect(hash()).not.toBe(original);
});
