import { centreOf, distance, quantile } from './geometry.js';
import { FRAMES_PER_SECOND } from './sampling.js';

export const SIDES = ['left', 'right'];

// In torso lengths. Hips that move further between sightings belong to somebody else.
const LONGEST_STEP = 1;
const LONGEST_ARM = 1.6;

/** Those of a pair of joints that were seen, such as both ankles. */
export const jointsOf = (pose, name) =>
  SIDES.map((side) => pose[`${side}_${name}`]).filter(Boolean);

function findTorso(pose, frame) {
  const [shoulders, hips] = [jointsOf(pose, 'shoulder'), jointsOf(pose, 'hip')];
  if (shoulders.length === 0 || hips.length === 0) return null;
  const [neck, pelvis] = [centreOf(shoulders), centreOf(hips)];
  const length = distance(neck, pelvis);
  return length > 0 ? { frame, pose, neck, pelvis, length } : null;
}

function splitByPerson(torsos) {
  const tracks = [];
  torsos.forEach((torso, index) => {
    const last = torsos[index - 1];
    const reach = last && Math.max(last.length, torso.length) * LONGEST_STEP;
    if (!last || distance(last.pelvis, torso.pelvis) > reach) tracks.push([]);
    tracks.at(-1).push(torso);
  });
  return tracks;
}

function toBody({ frame, pose, neck, pelvis }, track) {
  // Leaning shortens the torso in the picture and walking changes its size, so the scale is a
  // high reading from the frames close by.
  const nearby = track.filter((other) => Math.abs(other.frame - frame) <= FRAMES_PER_SECOND / 2);
  const lengths = nearby.map(({ length }) => length);
  const scale = quantile(lengths, 0.7);
  const place = ({ x, y }) => ({ x: (x - neck.x) / scale, y: (neck.y - y) / scale });
  const joints = Object.entries(pose)
    .filter(([name, at]) => !name.endsWith('wrist') || distance(at, neck) <= LONGEST_ARM * scale)
    .map(([name, at]) => [name, place(at)]);
  return { ...Object.fromEntries(joints), frame, pelvis: place(pelvis) };
}

/**
 * Turns poses into tracks: runs of frames that follow one person. A body in a track has its joints
 * in torso lengths from the middle of the shoulders, with y upwards, so neither the distance to
 * the camera nor its movement matters.
 */
export function trackBodies(poses) {
  const tracks = splitByPerson(poses.map(findTorso).filter(Boolean));
  return tracks.map((track) => track.map((torso) => toBody(torso, track)));
}
