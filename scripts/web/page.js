import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { PREVIEW_IMAGE } from '../../backend/src/web/invitationPage.js';
import { frontendDir } from '../lib/expo.js';
import { addFonts } from './fonts.js';
import { regroupScripts } from './scripts.js';

const SKY = '#F7E5B7';
const ABOVE_THE_FLAG = 180;

function addPreviewImage(dir, artwork) {
  const { path: name, width, height } = PREVIEW_IMAGE;
  return sharp(Buffer.from(artwork), { density: 300 })
    .resize(width)
    .extract({ left: 0, top: ABOVE_THE_FLAG, width, height })
    .flatten({ background: SKY })
    .png({ palette: true })
    .toFile(path.join(dir, name));
}

/** Readies Expo's export for a slow link: a small first script, small fonts, and inline artwork. */
export async function finishPage(dir) {
  const file = path.join(dir, 'index.html');
  const artwork = await readFile(path.join(frontendDir, 'assets/art/clubhouse.svg'), 'utf8');
  const invitationCss = await readFile(new URL('./invitation.css', import.meta.url), 'utf8');
  const css = [
    await addFonts(dir),
    `#invitation{--artwork:url("data:image/svg+xml,${encodeURIComponent(artwork)}")}`,
    invitationCss,
  ].join('');
  const page = await regroupScripts(dir, await readFile(file, 'utf8'));
  await writeFile(file, page.replace('</style>', `${css}</style>`));
  await addPreviewImage(dir, artwork);
}
