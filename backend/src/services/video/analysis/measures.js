import { jointsOf, SIDES, trackBodies } from './bodies.js';
import { angleAt, distance } from './geometry.js';
import { FRAMES_PER_SECOND } from './sampling.js';
import { findSwing } from './swing.js';

/** A wrist this many torso lengths above the shoulders is over the head. */
export const OVERHEAD = 0.5;

const MIN_LEGS_SHARE = 0.6;
const LONGEST_GAP = FRAMES_PER_SECOND / 2;
const MIN_READINGS = 5;
const LIFTED_FOOT = 0.4;
// The cosine of a lean of 50°, beyond which the player is picking up a ball.
const MIN_UPRIGHTNESS = 0.64;

// Extremes are taken from the runner-up, so that one stray frame decides nothing.
const nearlyMost = (values) => values.toSorted((a, b) => b - a)[1] ?? null;
const nearlyLeast = (values) => values.toSorted((a, b) => a - b)[1] ?? null;

const limbsOf = (body, names) =>
  SIDES.map((side) => names.map((name) => body[`${side}_${name}`])).filter((limb) =>
    limb.every(Boolean),
  );
const groundOf = (body) => Math.min(...jointsOf(body, 'ankle').map(({ y }) => y));
const isUpright = ({ pelvis }) => -pelvis.y >= MIN_UPRIGHTNESS * Math.hypot(pelvis.x, pelvis.y);
const isReachingUp = (body) => jointsOf(body, 'wrist').some(({ y }) => y >= OVERHEAD);

function measureArms(bodies) {
  const heights = bodies.flatMap((body) => jointsOf(body, 'wrist')).map(({ y }) => y);
  const wristHeight = nearlyMost(heights);
  const anglesAtTop = bodies
    .flatMap((body) => limbsOf(body, ['elbow', 'shoulder', 'wrist']))
    .filter(([, , wrist]) => wrist.y >= wristHeight)
    .map((arm) => angleAt(...arm));
  const withBothHands = bodies.filter((body) => jointsOf(body, 'wrist').length === 2);
  return {
    wristHeight,
    elbowAngle: anglesAtTop.length > 0 ? Math.max(...anglesAtTop) : null,
    handsShare: withBothHands.length / Math.max(1, bodies.length),
  };
}

/** The mean angle of the knees that carry weight: a foot kicked up behind is no crouch. */
function loadedKneeAngle(body) {
  const angles = limbsOf(body, ['knee', 'hip', 'ankle'])
    .filter(([, , ankle]) => ankle.y - groundOf(body) <= LIFTED_FOOT)
    .map((leg) => angleAt(...leg));
  return angles.length > 0 ? angles.reduce((sum, angle) => sum + angle) / angles.length : 180;
}

const hasLongGap = (bodies) =>
  bodies.slice(1).some(({ frame }, index) => frame - bodies[index].frame > LONGEST_GAP);

function measureLegs(bodies) {
  const upright = bodies.filter(isUpright);
  const standing = upright.filter((body) => limbsOf(body, ['knee', 'ankle']).length === 2);
  // When the feet leave the picture, the widest and lowest moments may be the ones missed.
  const needed = Math.max(MIN_READINGS, upright.length * MIN_LEGS_SHARE);
  if (standing.length < needed || hasLongGap(standing)) return null;

  return {
    stance: nearlyMost(standing.map((body) => distance(...jointsOf(body, 'ankle')))),
    kneeAngle: nearlyLeast(standing.map(loadedKneeAngle)),
  };
}

/**
 * Measures the biggest swing in a clip. Lengths are in torso lengths and angles in degrees;
 * whatever could not be seen is null.
 */
export function measureStroke(poses, stroke) {
  const tracks = trackBodies(poses);
  const { travel, bodies, endFrame } = findSwing(tracks);
  // The legs count on the way into a stroke, and not on landing or turning away from it.
  const lastFrame = stroke === 'serve' ? bodies.findLast(isReachingUp)?.frame : endFrame;
  const loading = bodies.filter(({ frame }) => frame <= lastFrame);
  return {
    playerShare: tracks.flat().length / Math.max(1, poses.length),
    wristTravel: travel,
    ...measureArms(bodies),
    legs: measureLegs(loading),
  };
}
