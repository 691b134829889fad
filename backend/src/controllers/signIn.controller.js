import { networkOf } from '../middleware/requestLimits.js';
import { endLogin, requestCode, verifyCode } from '../services/account/signIn.service.js';
import { reply } from '../utils/reply.js';

export async function sendCode(req, res) {
  reply(res, await requestCode({ ...req.input, network: networkOf(req) }, req.app.locals));
}

export async function verify(req, res) {
  reply(res, await verifyCode(req.input, req.app.locals));
}

export async function signOut(req, res) {
  await endLogin(req.caller);
  reply(res);
}
