import { isId } from '@doubles/rules';
import { confirmConsent } from '../services/account/analytics.service.js';
import { confirmLogin } from '../services/account/signIn.service.js';
import { roleIn } from '../services/scorebook/access.js';
import { scorebookOf, readGroup } from '../services/scorebook/cache.js';
import { signedOut } from '../utils/HttpError.js';

// A guard is an async function of the request that refuses it or lets it through.

/** Sets `req.caller` to the `{ userId, loginId }` that a valid token names, or to null. */
export function readCaller(req, _res, next) {
  const token = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
  req.caller = token ? req.app.locals.keyring.readToken(token) : null;
  next();
}

export async function anyone() {}

export async function signedIn(req) {
  if (!req.caller) throw signedOut();
  await confirmLogin(req.caller);
}

export async function consenting(req) {
  await signedIn(req);
  await confirmConsent(req.caller.userId);
}

// Saves the app a round trip to learn what its write has moved.
const reportRevisions =
  (res) =>
  ({ _id, revision, setupRevision }) =>
    res.set('Group-Revision', JSON.stringify({ id: _id, revision, setupRevision }));

/** The caller's access to a group, with its current scorebook. Refuses all but its active members. */
export async function accessTo(req, groupId, adminOnly = false) {
  if (!req.caller) throw signedOut();
  const [group] = await Promise.all([isId(groupId) && readGroup(groupId), signedIn(req)]);
  const scorebook = await scorebookOf(group);
  const access = {
    groupId,
    userId: req.caller.userId,
    adminOnly,
    onWrite: reportRevisions(req.res),
  };
  return { ...access, scorebook, role: roleIn(scorebook, access) };
}

export async function groupMember(req) {
  req.access = await accessTo(req, req.params.groupId);
}

export async function groupAdmin(req) {
  req.access = await accessTo(req, req.params.groupId, true);
}
