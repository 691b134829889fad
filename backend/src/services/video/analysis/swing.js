import { SIDES } from './bodies.js';
import { distance, quantile } from './geometry.js';
import { FRAMES_PER_SECOND } from './sampling.js';

const LONGEST_SWEEP = 2 * FRAMES_PER_SECOND;

const medianPoint = (points) => {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return { x: quantile(xs, 0.5), y: quantile(ys, 0.5) };
};

/** A wrist's positions, each the median of three so that one stray reading is no swing. */
function wristPath(track, side) {
  const seen = track.filter((body) => body[`${side}_wrist`]);
  const points = seen.map((body) => body[`${side}_wrist`]);
  return seen
    .slice(1, -1)
    .map(({ frame }, index) => ({ frame, ...medianPoint(points.slice(index, index + 3)) }));
}

function sweepsOf(path, track) {
  return path.flatMap((from, index) =>
    path
      .slice(index + 1)
      .filter((to) => to.frame - from.frame <= LONGEST_SWEEP)
      .map((to) => ({ track, from: from.frame, to: to.frame, travel: distance(from, to) })),
  );
}

/**
 * The widest sweep of either wrist (mirrored video swaps hands), with the bodies around it.
 * Measuring only those leaves out the walk to and from the camera.
 */
export function findSwing(tracks) {
  const { track, from, to, travel } = tracks
    .flatMap((track) => SIDES.flatMap((side) => sweepsOf(wristPath(track, side), track)))
    .reduce((best, sweep) => (sweep.travel > best.travel ? sweep : best), { track: [], travel: 0 });
  // A slow-motion clip has a slow sweep, and needs a longer margin to hold the whole stroke.
  const margin = Math.max(FRAMES_PER_SECOND, 1.5 * (to - from));
  const bodies = track.filter(({ frame }) => frame >= from - margin && frame <= to + margin);
  return { travel, bodies, endFrame: to };
}
