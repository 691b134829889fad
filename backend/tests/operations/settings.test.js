import { statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readSettings } from '../../src/config/settings.js';
import { temporaryFolders } from './folders.js';

const newFolder = temporaryFolders();
const read = (env) => readSettings({ DATA_DIR: newFolder(), ...env });
const PRODUCTION = {
  NODE_ENV: 'production',
  SMTP_URL: 'smtps://mail.example.org',
  PUBLIC_URL: 'https://tennis.example.org',
};

test('the defaults keep limits on, trust no proxy and keep the terminal quiet', () => {
  expect(read({ PORT: '', SMTP_URL: ' ' })).toMatchObject({
    port: 4000,
    smtpUrl: undefined,
    rateLimits: true,
    trustProxy: 0,
    production: false,
    logLevel: 'warn',
    publicUrl: expect.stringMatching(/^http:\/\/[\w.]+:4000$/),
  });
});

test.each([
  [{ PUBLIC_URL: ' HTTPS://Tennis.Example.org/ ' }, 'https://tennis.example.org'],
  [{ HOST: '127.0.0.1', PORT: '5000' }, 'http://127.0.0.1:5000'],
  [{ HOST: '::1' }, 'http://[::1]:4000'],
])('%j gives the public address %s', (env, publicUrl) => {
  expect(read(env).publicUrl).toBe(publicUrl);
});

test.each([
  ['PORT', '65536'],
  ['PORT', '40a'],
  ['HOST', 'http://localhost'],
  ['HOST', 'localhost:4000'],
  ['PUBLIC_URL', 'tennis.example.org'],
  ['PUBLIC_URL', 'https://example.org/tennis'],
  ['SMTP_URL', 'mail.example.org'],
  ['MAIL_FROM', 'a@example.org\nBcc: b@example.org'],
  ['MONGODB_URI', 'postgres://db'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMITS', 'no'],
  ['LOG_LEVEL', 'loud'],
])('%s=%j is refused by name', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name} must be .*\\.$`));
});

test('every fault is reported at once, without its value', () => {
  expect(() => read({ PORT: 'x', SMTP_URL: 'user:hunter2@mail' })).toThrow(
    /^PORT (?!.*hunter2).*\nSMTP_URL (?!.*hunter2).*$/,
  );
});

test.each([
  [{ SMTP_URL: '' }, 'SMTP_URL'],
  [{ PUBLIC_URL: '' }, 'PUBLIC_URL'],
  [{ RATE_LIMITS: 'OFF' }, 'RATE_LIMITS'],
  [{ MONGODB_URI: 'mongodb://db/doubles' }, 'JWT_SECRET'],
  [{ JWT_SECRET: 'short' }, 'JWT_SECRET'],
])('production refuses %j', (change, name) => {
  expect(read(PRODUCTION).production).toBe(true);
  expect(() => read({ ...PRODUCTION, ...change })).toThrow(new RegExp(`^${name} `));
});

test('each data folder keeps a private token key of its own', () => {
  const DATA_DIR = newFolder();
  const { jwtSecret } = read({ DATA_DIR });

  expect(read({ DATA_DIR }).jwtSecret).toBe(jwtSecret);
  expect(read().jwtSecret).not.toBe(jwtSecret);
  expect(statSync(path.join(DATA_DIR, 'secrets', 'token-key')).mode & 0o777).toBe(0o600);
});

test('an emptied token key is never used', () => {
  const { dataDir } = read();
  writeFileSync(path.join(dataDir, 'secrets', 'token-key'), '');

  expect(() => read({ DATA_DIR: dataDir })).toThrow('is damaged');
});

test('a data folder that cannot be made gets a sentence', () => {
  const file = path.join(newFolder(), 'a-file');
  writeFileSync(file, '');

  expect(() => read({ DATA_DIR: file })).toThrow('Set DATA_DIR');
});
