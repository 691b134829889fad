import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { frontendDir } from '../lib/expo.js';
import { writeHashed } from './files.js';

const require = createRequire(path.join(frontendDir, 'index.js'));

// Western European letters and punctuation. The whole font is fetched only for a name beyond them.
const COMMON_RANGES = [
  [0x20, 0x7e],
  [0xa0, 0xff],
  [0x2010, 0x2026],
  [0x2212, 0x2212],
];
const ALL_RANGES = [[0x20, 0xffff]];

const lettersIn = (ranges) =>
  ranges
    .flatMap(([from, to]) => Array.from({ length: to - from + 1 }, (_, step) => from + step))
    .filter((point) => point < 0xd800 || point > 0xdfff)
    .map((point) => String.fromCodePoint(point))
    .join('');

const rangeText = (ranges) =>
  ranges.map((range) => `U+${range.map((point) => point.toString(16)).join('-')}`).join();

async function iconsInUse() {
  const glyphs = require('@react-native-vector-icons/feather/glyphmaps/Feather.json');
  const source = await readFile(path.join(frontendDir, 'src/components/ui/Icon.js'), 'utf8');
  const named = Object.entries(glyphs).filter(([name]) => source.includes(`'${name}'`));
  return String.fromCodePoint(...named.map(([, point]) => point));
}

/** Writes the fonts as WOFF2, cut down to what the app draws. Gives the CSS that declares them. */
export async function addFonts(dir) {
  async function face(family, file, letters, descriptors) {
    const font = await subsetFont(await readFile(file), letters, { targetFormat: 'woff2' });
    const name = await writeHashed(path.join(dir, 'assets'), `${family}.woff2`, font);
    return `@font-face{font-family:${family};src:url(/assets/${name});${descriptors}}`;
  }
  const titleFile = path.join(frontendDir, 'assets/fonts/Fraunces-SemiBold.ttf');
  const title = (ranges) =>
    face(
      'Fraunces-SemiBold',
      titleFile,
      lettersIn(ranges),
      `font-display:swap;unicode-range:${rangeText(ranges)}`,
    );
  const iconFile = require.resolve('@react-native-vector-icons/feather/fonts/Feather.ttf');

  // Where ranges overlap, the later face is the one that is used.
  return [
    await title(ALL_RANGES),
    await title(COMMON_RANGES),
    await face('Feather', iconFile, await iconsInUse(), 'font-display:block'),
  ].join('');
}
