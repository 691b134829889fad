// Writes this release's backup of the sample group, for later releases to keep opening.
import assert from 'node:assert/strict';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { release } from '../backend/src/config/folders.js';
import { figuresOf, FIXTURES } from '../backend/tests/operations/fixtures.js';
import { enterSampleGroup } from './demo/sampleGroup.js';
import { launch, withServer } from './lib/serverProcess.js';

async function addPhoto(player) {
  const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: '#1C5A3C' } });
  const form = new FormData();
  form.append('photo', new Blob([await picture.png().toBuffer()]), 'photo.png');
  await player.post('/me/photo', form);
}

const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'doubles-fixture-'));
const backup = path.join(DATA_DIR, 'backup.tar.gz');
try {
  const figures = await withServer({ DATA_DIR, RATE_LIMITS: 'off' }, async (server) => {
    const { admin } = await enterSampleGroup(server);
    await addPhoto(admin);
    return figuresOf(server, admin);
  });
  const { code, output } = await launch({ DATA_DIR }, { args: ['backup', backup] }).ended;
  assert.equal(code, 0, output);
  await copyFile(backup, path.join(FIXTURES, `${release}.tar.gz`));
  await writeFile(path.join(FIXTURES, `${release}.json`), `${JSON.stringify(figures, null, 2)}\n`);
  console.log(`Wrote the fixture of ${release} to ${FIXTURES}`);
} finally {
  await rm(DATA_DIR, { recursive: true, force: true });
}
