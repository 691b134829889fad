import { networkOf } from '../middleware/rateLimit.js';
import { endLogin, requestCode, verifyCode } from '../services/account/signIn.service.js';
import { sendData } from '../utils/sendData.js';

export async function sendCode(req, res) {
  sendData(res, await requestCode({ ...req.input, network: networkOf(req) }, req.app.locals));
}

export async function verify(req, res) {
  sendData(res, await verifyCode(req.input, req.app.locals));
}

export async function signOut(req, res) {
  await endLogin(req.caller);
  sendData(res);
}
