import { isId } from '@doubles/rules';
import { confirmConsent } from '../services/account/analytics.service.js';
import { confirmLogin } from '../services/account/signIn.service.js';
import { roleIn } from '../services/ledger/access.js';
import { bookOf, readGroup } from '../services/ledger/scorebook.js';
import { signedOut } from '../utils/Refusal.js';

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

/** The caller's access to a group, with its current book. Refuses all but its active members. */
export async function accessTo(req, groupId, adminOnly = false) {
  if (!req.caller) throw signedOut();
  const [group] = await Promise.all([isId(groupId) && readGroup(groupId), signedIn(req)]);
  const book = await bookOf(group);
  const access = { groupId, userId: req.caller.userId, adminOnly };
  return { ...access, book, role: roleIn(book, access) };
}

export async function groupMember(req) {
  req.access = await accessTo(req, req.params.groupId);
}

export async function groupAdmin(req) {
  req.access = await accessTo(req, req.params.groupId, true);
}
