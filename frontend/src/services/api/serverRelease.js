import { APP_RELEASE } from '../device/appRelease';
import { request } from './client';

/** Asks whether the server runs an earlier release than this app. The first did not give its own. */
export async function isServerOlder() {
  const { release = '0.1.0' } = await request('get', '/health');
  return release.localeCompare(APP_RELEASE, 'en', { numeric: true }) < 0;
}

export const OLDER_SERVER = {
  title: 'The server needs updating',
  text: 'This app is newer than your club’s server, so some things won’t work until whoever runs it updates it.',
};

const UNKNOWN_FIELD = /is not something that can be set here/;

/** Puts right a refusal that may only mean that the server does not know a new field or route. */
export async function explainRefusal(error) {
  const isUnknownField = error.code === 'INVALID_INPUT' && UNKNOWN_FIELD.test(error.message);
  // Not a refusal, so that what is pending is sent again after the upgrade.
  if (isUnknownField && (await isServerOlder())) {
    Object.assign(error, { status: 503, code: 'SERVER_OUTDATED', message: OLDER_SERVER.text });
  }
  // A missing route and a missing record get the same answer, so both stay possible.
  if (error.code === 'NOT_FOUND' && (await isServerOlder().catch(() => false))) {
    error.message += ` ${OLDER_SERVER.text}`;
  }
  return error;
}
