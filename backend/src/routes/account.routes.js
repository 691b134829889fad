import {
  accountChangeInput,
  analyticsEventInput,
  codeRequestInput,
  signInInput,
} from '@doubles/rules';
import * as account from '../controllers/account.controller.js';
import * as photo from '../controllers/photo.controller.js';
import * as signIn from '../controllers/signIn.controller.js';
import { anyone, consenting, signedIn } from '../middleware/guards.js';
import { readPhoto } from '../middleware/photoUpload.js';
import { route } from './route.js';

export default [
  route('POST /auth/request-code', anyone, signIn.sendCode, { body: codeRequestInput }),
  route('POST /auth/verify', anyone, signIn.verify, { body: signInInput }),
  route('POST /auth/sign-out', signedIn, signIn.signOut),

  route('GET /me', signedIn, account.show),
  route('PATCH /me', signedIn, account.edit, { body: accountChangeInput }),
  route('DELETE /me', signedIn, account.remove),

  route('POST /me/photo', signedIn, photo.upload, { reader: readPhoto }),
  route('DELETE /me/photo', signedIn, photo.remove),
  route('GET /media/photos/:file', anyone, photo.serve),

  route('POST /events', consenting, account.addEvent, { body: analyticsEventInput }),
];
