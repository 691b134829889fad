import { release } from '../../src/config/folders.js';
import { serverForTests, verdictOf } from '../setup/harness.js';
import { apiCaller } from '../../../scripts/lib/apiCaller.js';
import { cameraPhoto, photoForm } from '../support/photos.js';
import { addGuests, groupOfFour } from '../support/groups.js';

describe('on a club’s own network', () => {
  const server = serverForTests({ LOG_LEVEL: 'trace' });
  const headersFor = async (headers) =>
    (await apiCaller(server.url, null, headers).attempt.get('/health')).headers;

  test('answers are never cached, and nothing forces HTTPS', async () => {
    expect(await server.visitor.get('/health')).toEqual({ status: 'ok', release });
    expect(await verdictOf(server.visitor.attempt.get('/nothing'))).toBe('404 NOT_FOUND');
    const headers = await headersFor();
    expect(headers.get('Cache-Control')).toBe('no-store');
    expect(headers.get('Strict-Transport-Security')).toBeNull();
    expect(headers.get('Content-Security-Policy')).toContain("script-src 'self';");
    expect(headers.get('Content-Security-Policy')).not.toContain('upgrade-insecure-requests');
  });

  test('a dev server on the same network may call the API, and a public site may not', async () => {
    const allowed = async (Origin) =>
      (await headersFor({ Origin })).get('Access-Control-Allow-Origin');
    expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
    expect(await allowed('https://example.org')).toBeNull();
  });

  test('large answers are compressed', async () => {
    const { ann, group, path } = await groupOfFour(server);
    await addGuests(ann, group, 20);
    expect((await ann.attempt.get(`${path}/players`)).headers.get('Content-Encoding')).toMatch(
      /br|gzip/,
    );
  });

  test('logs hold route patterns, and no code, address or token', async () => {
    const { ann, bo, group } = await groupOfFour(server);
    await server.visitor.get(`/invites/${group.inviteCode}`);
    await server.visitor.attempt.get(`/invites/${group.inviteCode}%zz`);
    await server.visitor.attempt.get(`/unknown/${group.inviteCode}?email=${bo.email}`);
    await fetch(`${server.url}/join/${group.inviteCode}`);
    const { photoUrl } = await ann.post('/me/photo', photoForm(await cameraPhoto()));
    await fetch(server.url + photoUrl);
    await server.mailbox.stop();
    await server.visitor.attempt.post('/auth/request-code', { email: bo.email });
    await server.mailbox.restart();

    const [log] = await server.process.waitFor(
      /[^]*"route":"\/auth\/request-code","status":503.*\n/,
    );
    expect(log).toContain('"route":"/invites/:code"');
    expect(log).toContain('"message":"connect ECONNREFUSED');
    for (const secret of [group.inviteCode, 'example.com', ann.token, photoUrl.slice(-36)]) {
      expect(log).not.toContain(secret);
    }
    expect(log.replace(/"pid":\d+/g, '')).not.toMatch(
      new RegExp(`\\b${server.mailbox.codeFor(ann.email)}\\b`),
    );
  });
});

describe('in production', () => {
  const server = serverForTests({
    NODE_ENV: 'production',
    PUBLIC_URL: 'https://tennis.example.org',
  });

  test('HTTPS is insisted on, and no other origin may call the API', async () => {
    const { headers } = await apiCaller(server.url, null, {
      Origin: 'http://localhost:8081',
    }).attempt.get('/health');
    expect(headers.get('Strict-Transport-Security')).toMatch(/^max-age/);
    expect(headers.get('Content-Security-Policy')).toContain('upgrade-insecure-requests');
    expect(headers.get('Access-Control-Allow-Origin')).toBeNull();
  });
});
