// Redraws the app's icons from assets/art/emblem.svg: node frontend/scripts/drawIcons.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const inApp = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const emblem = () => sharp(inApp('assets/art/emblem.svg'));
const PNG = { palette: true, colours: 32 };

// Android and the splash screen crop the emblem themselves, so theirs keeps its wide margin.
await emblem().png(PNG).toFile(inApp('assets/emblem.png'));

const ICONS = { 'assets/icon.png': 1024, 'public/icon-512.png': 512, 'public/icon-192.png': 192 };
for (const [path, size] of Object.entries(ICONS)) {
  await emblem()
    .extract({ left: 112, top: 100, width: 800, height: 800 })
    .resize(size)
    .flatten({ background: '#123524' })
    .png(PNG)
    .toFile(inApp(path));
}
