import * as video from '../controllers/video.controller.js';
import { readClip } from '../middleware/clipUpload.js';
import { anyone, signedIn } from '../middleware/guards.js';
import { route } from './route.js';

export default [
  route('GET /videos', signedIn, video.list),
  route('POST /videos', signedIn, video.upload, { reader: readClip }),
  route('GET /videos/:videoId', signedIn, video.show),
  route('POST /videos/:videoId/retry', signedIn, video.retry),
  route('DELETE /videos/:videoId', signedIn, video.remove),
  route('GET /media/videos/:videoId/:pass', anyone, video.play),
];
