import { FAILURES } from './failures.js';
import { OVERHEAD } from './measures.js';
import {
  HAND_NOT_SEEN,
  LEGS_NOT_SEEN,
  remarkOnElbow,
  remarkOnKnees,
  remarkOnStance,
  remarkOnSwingSize,
} from './remarks.js';

const MIN_PLAYER_SHARE = 0.6;
const MIN_WRIST_TRAVEL = 0.8;
// A walker's arms can travel as far as a short swing does, but they stay below the chest.
const CHEST_HEIGHT = -0.45;

const groundstrokeRemarks = (measures, stroke) => [
  remarkOnSwingSize(measures),
  ...(measures.legs
    ? [remarkOnStance(measures.legs), remarkOnKnees(measures.legs, stroke)]
    : [LEGS_NOT_SEEN]),
];

// Good servers stand with their feet together or apart, and every serve is a long, high swing.
const serveRemarks = (measures) => [
  measures.legs ? remarkOnKnees(measures.legs, 'serve') : LEGS_NOT_SEEN,
  remarkOnElbow(measures),
];

/** `{ feedback }` from a stroke's measures, or `{ failureReason }` when they show no stroke. */
export function reviewStroke(measures, stroke) {
  const { playerShare, wristTravel, wristHeight } = measures;
  if (playerShare < MIN_PLAYER_SHARE) return FAILURES.noPlayer;
  if (wristTravel < MIN_WRIST_TRAVEL || wristHeight < CHEST_HEIGHT) return FAILURES.noSwing;
  if (stroke === 'serve' && wristHeight < OVERHEAD) return FAILURES.noServe;
  const remarks =
    stroke === 'serve' ? serveRemarks(measures) : groundstrokeRemarks(measures, stroke);
  const feedback = remarks.filter(Boolean);
  const judgesNothing = feedback.every((item) => item === HAND_NOT_SEEN || item === LEGS_NOT_SEEN);
  return judgesNothing ? FAILURES.unclear : { feedback };
}
