import { EXERCISES } from '@doubles/rules';
import sharp from 'sharp';
import { serverForTests, databaseText, verdictOf } from '../setup/harness.js';
import { signIn } from '../support/people.js';
import { cameraPhoto, photoForm } from '../support/photos.js';
import { groupOfFour, joinAll, newGroup } from '../support/groups.js';

const server = serverForTests({ RATE_LIMITS: 'off' });

const CONSENT = { analyticsConsent: true, trackingStatus: 'granted' };
const download = (photoUrl) => fetch(server.url + photoUrl);
const addPhoto = async (person) => person.post('/me/photo', photoForm(await cameraPhoto()));

describe('photos', () => {
  test('a photo is re-encoded without its location, and its address ends with it', async () => {
    const { bo, playerOf } = await groupOfFour(server);
    expect((await sharp(await cameraPhoto()).metadata()).exif).toBeDefined();
    const first = await addPhoto(bo);
    expect((await playerOf(bo)).photoUrl).toBe(first.photoUrl);

    const served = await download(first.photoUrl);
    expect(served.headers.get('Cross-Origin-Resource-Policy')).toBe('cross-origin');
    expect(served.headers.get('Cache-Control')).toContain('immutable');
    const stored = await sharp(Buffer.from(await served.arrayBuffer())).metadata();
    expect([stored.format, stored.width, stored.exif]).toEqual(['jpeg', 512, undefined]);

    const second = await addPhoto(bo);
    expect((await download(first.photoUrl)).status).toBe(404);
    expect((await bo.delete('/me/photo')).photoUrl).toBeNull();
    expect((await download(second.photoUrl)).status).toBe(404);
  });

  test('what is no photo, or is too large, is refused and the old one stays', async () => {
    const ann = await signIn(server, 'Ann');
    const { photoUrl } = await addPhoto(ann);
    const upload = (body) => verdictOf(ann.attempt.post('/me/photo', body));
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const photo = await cameraPhoto();
    for (const body of [
      photoForm(svg),
      photoForm(''),
      photoForm(photo.subarray(0, 900)),
      photoForm(photo, 'file'),
      {},
    ]) {
      expect(await upload(body)).toBe('400 INVALID_INPUT');
    }
    expect(await upload(photoForm(Buffer.alloc(10 * 1024 * 1024 + 1)))).toBe('413 TOO_LARGE');
    expect((await ann.get('/me')).photoUrl).toBe(photoUrl);
  });
});

test('exercise sessions are logged for their owner, newest first', async () => {
  const [ann, bo] = [await signIn(server), await signIn(server)];
  const log = (sessionId) => ann.attempt.post('/me/session-logs', { sessionId });
  const [first, second] = [await log(EXERCISES[0].id), await log(EXERCISES[1].id)];
  expect(first.status).toBe(201);
  expect(await verdictOf(log('juggling'))).toBe('400 INVALID_INPUT');
  expect(await ann.get('/me/session-logs')).toEqual([second.data, first.data]);
  expect(await bo.get('/me/session-logs')).toEqual([]);
});

test('events need both consent and tracking, and only listed ones are kept', async () => {
  const ann = await signIn(server);
  const send = (event) => verdictOf(ann.attempt.post('/events', event));
  for (const half of [
    { ...CONSENT, trackingStatus: 'denied' },
    { ...CONSENT, analyticsConsent: false },
  ]) {
    await ann.patch('/me', half);
    expect(await send({ name: 'group_created' })).toBe('403 NOT_ALLOWED');
    expect(await send({ name: 'unlisted' })).toBe('403 NOT_ALLOWED');
  }
  await ann.patch('/me', CONSENT);
  expect(await send({ name: 'unlisted' })).toBe('400 INVALID_INPUT');
  expect(await send({ name: 'screen_viewed', detail: ann.email })).toBe('400 INVALID_INPUT');
  expect(await send({ name: 'group_joined', detail: 'link' })).toBe('200');
  const stored = await server.db.collection('analyticsEvents').find({ userId: ann.id }).toArray();
  expect(stored).toMatchObject([{ name: 'group_joined', detail: 'link' }]);
});

describe('deleting an account', () => {
  test('leaves no name, email or file anywhere, and moves no rating', async () => {
    const { ann, bo, cy, group, path, record, playerOf } = await groupOfFour(server);
    const zed = await signIn(server, 'Zedekiah Quill');
    const otherDevice = await signIn(server, null, zed.email);
    await server.visitor.post('/auth/request-code', { email: zed.email });
    await joinAll(group, [zed]);
    const solo = await newGroup(zed, 'Zedekiah’s ladder');
    const guest = await ann.post(`${path}/guests`, { displayName: 'Zedekiah (guest)' });
    await record('6-0', {}, [guest, ann, bo, cy]);
    await record('6-1', {}, [zed, ann, bo, cy]);
    await ann.post(`${path}/guests/${guest.id}/link`, { userId: zed.id });
    await ann.put(`${path}/attendance/2025-03-10`, { emails: [zed.email] });
    const { photoUrl } = await addPhoto(zed);
    await zed.patch('/me', CONSENT);
    await zed.post('/events', { name: 'group_created' });
    await zed.post('/me/session-logs', { sessionId: EXERCISES[0].id });
    const standings = await ann.get(`${path}/standings`);

    await zed.delete('/me');

    const everything = await databaseText(server.db);
    for (const trace of ['Zedekiah', zed.email, solo.id, `"userId":"${zed.id}"`]) {
      expect(everything).not.toContain(trace);
    }
    expect((await download(photoUrl)).status).toBe(404);
    expect(await verdictOf(otherDevice.attempt.get('/me'))).toBe('401 SIGNED_OUT');
    expect(await ann.get(`${path}/standings`)).toEqual(standings);
    expect(await playerOf(zed)).toMatchObject({
      displayName: 'Former player',
      photoUrl: null,
      active: false,
      linkedGuests: [{ displayName: 'Former player' }],
    });
    expect((await signIn(server, null, zed.email)).id).not.toBe(zed.id);
  });

  test('hands a last admin’s group to its longest-standing member', async () => {
    const { ann, bo, cy, group, path } = await groupOfFour(server);
    await bo.post(`${path}/leave`);
    await joinAll(group, [bo]);
    await ann.delete('/me');
    expect(await cy.get(path)).toMatchObject({ role: 'admin', memberCount: 3 });
    expect((await bo.get(path)).role).toBe('member');
  });

  test('reaches groups that were left earlier', async () => {
    const { bo, path, playerOf } = await groupOfFour(server);
    await bo.post(`${path}/leave`);
    expect((await playerOf(bo)).displayName).toBe('Bo');
    await bo.delete('/me');
    expect((await playerOf(bo)).displayName).toBe('Former player');
  });
});
