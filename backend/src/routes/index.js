import { Router } from 'express';
import * as health from '../controllers/health.controller.js';
import { keepDiskReserve } from '../middleware/diskReserve.js';
import { anyone } from '../middleware/guards.js';
import { checkRouteInput, readJson } from '../middleware/input.js';
import account from './account.routes.js';
import attendance from './attendance.routes.js';
import coach from './coach.routes.js';
import exercise from './exercise.routes.js';
import group from './group.routes.js';
import imports from './import.routes.js';
import match from './match.routes.js';
import player from './player.routes.js';
import { route } from './route.js';
import season from './season.routes.js';
import stats from './stats.routes.js';
import tournament from './tournament.routes.js';
import video from './video.routes.js';

/** Every route under /api. The access and junk tests walk this list. */
export const API_ROUTES = [
  route('GET /health', anyone, health.show),
  ...account,
  ...group,
  ...player,
  ...match,
  ...imports,
  ...stats,
  ...season,
  ...tournament,
  ...attendance,
  ...coach,
  ...video,
  ...exercise,
];

export function apiRouter() {
  const router = Router();
  for (const { method, path, guard, controller, reader, ...schemas } of API_ROUTES) {
    // The guard comes first, so nothing that a stranger sends is read.
    const admit = (req, _res, next) => guard(req).then(() => next(), next);
    const read = reader ? [keepDiskReserve, reader] : readJson;
    router[method.toLowerCase()](path, admit, read, checkRouteInput(schemas), controller);
  }
  return router;
}
