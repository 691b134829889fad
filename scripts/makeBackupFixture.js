// Writes this release's backup of the sample group, for later releases to keep opening.
import assert from 'node:assert/strict';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { release } from '../backend/src/config/folders.js';
import { figuresOf, FIXTURES } from '../backend/tests/operations/fixtures.js';
import { enterSampleGroup } from './demo/sampleGroup.js';
import { daysAgo } from './lib/players.js';
import { launch, withServer } from './lib/serverProcess.js';

async function addPhoto(player) {
  const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: '#1C5A3C' } });
  const form = new FormData();
  form.append('photo', new Blob([await picture.png().toBuffer()]), 'photo.png');
  await player.post('/me/photo', form);
}

const OLD_RESULTS = `Date,Team A,Team B,Score
2024-05-06,Tommy & Ian,Nora & Priya Nair,6-4 3-6 [10-8]
2024-05-13,Tommy & Nora,Ian & Priya Nair,6-2 3-1`;

/** What the sample group lacks: an import, a merge, a claim, a walkover and a second round. */
async function addRarerRecords({ group, admin, members }) {
  const form = new FormData();
  form.append('options', '{}');
  form.append('file', new Blob([OLD_RESULTS]), 'old-results.csv');
  await admin.post(`${group}/imports`, form);

  const players = await admin.get(`${group}/players`);
  const idOf = (name) => players.find(({ displayName }) => displayName === name).id;
  await admin.post(`${group}/guests/${idOf('Nora')}/link`, { userId: idOf('Noor') });
  await members[1].put(`${group}/players/${members[1].id}/claim`, { guestId: idOf('Tommy') });

  const [cup] = await admin.get(`${group}/tournaments`);
  const final = cup.matches.at(-1);
  const award = { awardedTo: final.teamIndexA };
  await admin.put(`${group}/tournaments/${cup.id}/slots/${final.id}`, award);
  await admin.put(`${group}/attendance/${daysAgo(0)}/round`, { round: 2, courts: 2 });
}

const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'doubles-fixture-'));
const backup = path.join(DATA_DIR, 'backup.tar.gz');
try {
  const figures = await withServer({ DATA_DIR, RATE_LIMITS: 'off' }, async (server) => {
    const sample = await enterSampleGroup(server);
    await addPhoto(sample.admin);
    await addRarerRecords(sample);
    return figuresOf(server, sample.admin);
  });
  const { code, output } = await launch({ DATA_DIR }, { args: ['backup', backup] }).ended;
  assert.equal(code, 0, output);
  await copyFile(backup, path.join(FIXTURES, `${release}.tar.gz`));
  await writeFile(path.join(FIXTURES, `${release}.json`), `${JSON.stringify(figures, null, 2)}\n`);
  console.log(`Wrote the fixture of ${release} to ${FIXTURES}`);
} finally {
  await rm(DATA_DIR, { recursive: true, force: true });
}
