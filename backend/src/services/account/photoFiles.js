import { randomBytes } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { invalid } from '../../utils/HttpError.js';

const SIDE = 512;
const MOST_PIXELS = 120_000_000;
// sharp reads more than this, SVG included.
const FORMATS = ['jpeg', 'png', 'webp', 'gif'];

export const photoFolder = (mediaDir) => path.join(mediaDir, 'photos');
export const isPhotoFile = (name) => /^[0-9a-f]{32}\.jpg$/.test(name);
export const photoUrlOf = (photoFile) => photoFile && `/api/media/photos/${photoFile}`;

/** A small square JPEG. Encoding it afresh leaves the location and all other metadata behind. */
async function portraitFrom(upload) {
  try {
    const image = sharp(upload, { limitInputPixels: MOST_PIXELS, failOn: 'truncated' });
    if (FORMATS.includes((await image.metadata()).format)) {
      return await image
        .rotate()
        .resize(SIDE, SIDE)
        .flatten({ background: '#fff' })
        .jpeg()
        .toBuffer();
    }
  } catch {
    // An unreadable file gets the same answer as one in another format.
  }
  throw invalid('photo', 'That file can’t be used as a photo. Choose a JPEG, PNG or WebP picture.');
}

/** Stores an upload under a new, unguessable name, and gives that name. */
export async function storePhotoFile(upload, mediaDir) {
  const portrait = await portraitFrom(upload);
  const name = `${randomBytes(16).toString('hex')}.jpg`;
  await mkdir(photoFolder(mediaDir), { recursive: true });
  await writeFile(path.join(photoFolder(mediaDir), name), portrait, { flush: true });
  return name;
}

export async function removePhotoFile(name, mediaDir) {
  if (name) await rm(path.join(photoFolder(mediaDir), name), { force: true });
}
