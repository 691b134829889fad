// MoveNet sees a square of 192 pixels, so it is shown only the part of each frame where the player
// was in the last one. The margins are the ones in the model's own tutorial.
import { centreOf } from './geometry.js';

const TORSO_MARGIN = 1.9;
const BODY_MARGIN = 1.2;
const FOLLOWING = 0.9;
export const MIN_GUESS_SCORE = 0.2;

const middleOf = ({ width, height }, side) => ({ x: width / 2, y: height / 2, side });

/** Where to look first, and after losing the player: a crop is a centre and a `side`, in pixels. */
export const firstCrop = (frame) => middleOf(frame, Math.min(frame.width, frame.height));
const wholeFrame = (frame) => middleOf(frame, Math.max(frame.width, frame.height));

const isLikely = ({ score }) => score > MIN_GUESS_SCORE;
const named = (joints, part) => joints.filter(({ name }) => name.endsWith(part));

function cropAround(joints, frame) {
  const [hips, shoulders] = [named(joints, 'hip'), named(joints, 'shoulder')];
  const whole = wholeFrame(frame);
  if (!hips.some(isLikely) || !shoulders.some(isLikely)) return whole;
  const centre = centreOf(hips);
  const reachOf = (points) =>
    Math.max(...points.flatMap(({ x, y }) => [x - centre.x, y - centre.y]).map(Math.abs));
  const reach = Math.max(
    reachOf([...hips, ...shoulders]) * TORSO_MARGIN,
    reachOf(joints.filter(isLikely)) * BODY_MARGIN,
  );
  return 2 * reach > whole.side ? whole : { ...centre, side: 2 * reach };
}

/** The square around these joints, eased from the `last` one so that it does not shake. */
export function nextCrop(last, joints, frame) {
  const wanted = cropAround(joints, frame);
  if (!last) return wanted;
  const eased = (key) => last[key] + FOLLOWING * (wanted[key] - last[key]);
  return { x: eased('x'), y: eased('y'), side: eased('side') };
}
