import { recordEvent } from '../services/account/analytics.service.js';
import { deleteAccount } from '../services/account/deletion.service.js';
import { changeProfile, readProfile } from '../services/account/profile.service.js';
import { sendData } from '../utils/sendData.js';

export async function show(req, res) {
  sendData(res, await readProfile(req.caller.userId));
}

export async function edit(req, res) {
  sendData(res, await changeProfile(req.caller.userId, req.input));
}

export async function remove(req, res) {
  await deleteAccount(req.caller.userId, req.app.locals.config.mediaDir);
  sendData(res);
}

export async function addEvent(req, res) {
  await recordEvent(req.caller.userId, req.input);
  sendData(res);
}
