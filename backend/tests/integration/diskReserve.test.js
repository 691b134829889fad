import { API_ROUTES } from '../../src/routes/index.js';
import { serverForTests, verdictOf } from '../setup/harness.js';
import { callRoute, lineOf, populatedGroup } from '../support/everyRoute.js';
import { clipForm, mediaFiles } from '../support/videoUploads.js';

// No disk has a petabyte free.
const server = serverForTests({ RATE_LIMITS: 'off', DISK_RESERVE_MB: '1000000000' });

test('with the disk down to its reserve, every upload is refused and scores are still saved', async () => {
  const { ann, params, record } = await populatedGroup(server);
  const uploads = API_ROUTES.filter(({ reader }) => reader);
  expect(uploads.map(lineOf)).toContain('POST /videos');
  for (const route of uploads) {
    const answer = await verdictOf(callRoute(ann, route, params, clipForm('Some bytes')));
    expect([lineOf(route), answer]).toEqual([lineOf(route), '507 NO_SPACE']);
  }
  expect(await mediaFiles(server.dataDir)).toEqual([]);
  expect(await record('6-0')).toMatchObject({ winner: 'A' });
});
