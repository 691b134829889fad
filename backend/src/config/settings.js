import { isIP } from 'node:net';
import path from 'node:path';
import { lanUrl } from './addresses.js';
import { defaultDataDir, defaultWebDir } from './folders.js';
import { OperatorError } from './operatorError.js';
import { storedSecret } from './secrets.js';

const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'];
const MIN_SECRET_LENGTH = 32;

const isWholeNumber = (text, most) => /^\d+$/.test(text) && Number(text) <= most;
const isUrl = (text, scheme) => scheme.test(text) && URL.canParse(text);
const isOrigin = (text) =>
  isUrl(text, /^https?:\/\//i) && new URL(text).href === `${new URL(text).origin}/`;

// The sentences never quote the value, which may hold a password.
const FORMATS = {
  PORT: [(text) => isWholeNumber(text, 65535), 'a whole number up to 65535, such as 4000'],
  HOST: [
    (text) => isIP(text) || /^[a-z][\w.-]*$/i.test(text),
    'an address alone, such as 127.0.0.1',
  ],
  MONGODB_URI: [
    (text) => /^mongodb(\+srv)?:\/\/./.test(text),
    'an address that starts with mongodb:// or mongodb+srv://',
  ],
  SMTP_URL: [
    (text) => isUrl(text, /^smtps?:\/\/./i),
    'an address such as smtps://user:password@mail.example.org',
  ],
  MAIL_FROM: [
    (text) => /^[^\r\n]+@[^\r\n]+$/.test(text),
    'an email address, such as tennis@example.org',
  ],
  PUBLIC_URL: [isOrigin, 'an address with no path, such as https://tennis.example.org'],
  TRUST_PROXY: [(text) => isWholeNumber(text, 10), 'the number of proxies in front, from 0 to 10'],
  DISK_RESERVE_MB: [(text) => isWholeNumber(text, 1e9), 'a whole number of megabytes, such as 500'],
  RATE_LIMITS: [(text) => /^(on|off)$/i.test(text), '"on" or "off"'],
  LOG_LEVEL: [(text) => LOG_LEVELS.includes(text.toLowerCase()), `one of ${LOG_LEVELS.join(', ')}`],
};

const formatFaults = (given) =>
  Object.entries(FORMATS)
    .filter(([name, [isValid]]) => given[name] && !isValid(given[name]))
    .map(([name, [, expected]]) => `${name} must be ${expected}.`);

const productionFaults = (given) =>
  [
    !given.SMTP_URL && 'SMTP_URL is required in production, so that sign-in codes are emailed.',
    !given.PUBLIC_URL && 'PUBLIC_URL is required in production, as the base of invite links.',
    /^off$/i.test(given.RATE_LIMITS) && 'RATE_LIMITS cannot be off in production.',
    given.MONGODB_URI &&
      !given.JWT_SECRET &&
      'JWT_SECRET is required with MONGODB_URI in production, so that all servers share it.',
    given.JWT_SECRET?.length < MIN_SECRET_LENGTH &&
      `JWT_SECRET must have at least ${MIN_SECRET_LENGTH} characters in production.`,
  ].filter(Boolean);

const withoutBlanks = (env) =>
  Object.fromEntries(Object.entries(env).map(([name, text]) => [name, text?.trim() || undefined]));

function refuse(faults) {
  if (faults.length > 0) throw new OperatorError(faults.join('\n'));
}

/** Only where the data is kept, which is all that backup and restore need. */
export function readStorageSettings(env) {
  const given = withoutBlanks(env);
  refuse(formatFaults({ MONGODB_URI: given.MONGODB_URI }));
  const dataDir = path.resolve(given.DATA_DIR ?? defaultDataDir);
  return {
    dataDir,
    mediaDir: path.join(dataDir, 'media'),
    mongodbUri: given.MONGODB_URI,
    mongodBin: given.MONGOD_BIN,
  };
}

export function readSettings(env) {
  const given = withoutBlanks(env);
  const production = given.NODE_ENV === 'production';
  refuse([...formatFaults(given), ...(production ? productionFaults(given) : [])]);

  const storage = readStorageSettings(env);
  const listener = { port: Number(given.PORT ?? 4000), host: given.HOST };
  const publicUrl = new URL(given.PUBLIC_URL ?? lanUrl(listener));
  return {
    ...listener,
    ...storage,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM ?? `Doubles Tennis Tracker <no-reply@${publicUrl.hostname}>`,
    publicUrl: publicUrl.origin,
    jwtSecret: given.JWT_SECRET ?? storedSecret(storage.dataDir, 'token-key'),
    trustProxy: Number(given.TRUST_PROXY ?? 0),
    diskReserveBytes: Number(given.DISK_RESERVE_MB ?? 500) * 1024 * 1024,
    rateLimits: given.RATE_LIMITS?.toLowerCase() !== 'off',
    production,
    // Request lines would bury the sign-in codes that are printed when there is no mail server.
    logLevel: given.LOG_LEVEL?.toLowerCase() ?? (production ? 'info' : 'warn'),
    webDir: path.resolve(given.WEB_DIR ?? defaultWebDir),
  };
}
