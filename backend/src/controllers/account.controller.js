import { recordEvent } from '../services/account/analytics.service.js';
import { deleteAccount } from '../services/account/deletion.service.js';
import { changeProfile, readProfile } from '../services/account/profile.service.js';
import { listSessionLogs, logSession } from '../services/account/sessionLog.service.js';
import { reply } from '../utils/reply.js';

export async function show(req, res) {
  reply(res, await readProfile(req.caller.userId));
}

export async function edit(req, res) {
  reply(res, await changeProfile(req.caller.userId, req.input));
}

export async function remove(req, res) {
  await deleteAccount(req.caller.userId, req.app.locals.config.mediaDir);
  reply(res);
}

export async function sessionLogs(req, res) {
  reply(res, await listSessionLogs(req.caller.userId));
}

export async function addSessionLog(req, res) {
  reply(res, await logSession(req.caller.userId, req.input), 201);
}

export async function addEvent(req, res) {
  await recordEvent(req.caller.userId, req.input);
  reply(res);
}
