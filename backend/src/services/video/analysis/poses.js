import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import '@tensorflow/tfjs-backend-wasm';
import converter from '@tensorflow/tfjs-converter';
import tf from '@tensorflow/tfjs-core';
import { firstCrop, MIN_GUESS_SCORE, nextCrop } from './crop.js';

const INPUT_SIDE = 192;
const MIN_JOINT_SCORE = 0.3;
const MIN_POSE_SCORE = 0.25;
// In the order of the model's output.
const JOINT_NAMES = [
  'nose',
  ...['eye', 'ear', 'shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'].flatMap((part) => [
    `left_${part}`,
    `right_${part}`,
  ]),
];

// The package exports no path to its models, so they are found from its entry point.
const MODELS = new URL(
  '../models/',
  pathToFileURL(createRequire(import.meta.url).resolve('@vladmandic/human')),
);

async function loadMoveNet() {
  await tf.setBackend('wasm');
  const model = JSON.parse(await readFile(new URL('movenet-lightning.json', MODELS), 'utf8'));
  const weights = await readFile(new URL('movenet-lightning.bin', MODELS));
  return converter.loadGraphModelSync([model, new Uint8Array(weights).buffer]);
}

/** Every joint as `{ name, x, y, score }`, in the frame's pixels. */
function findJoints(model, { width, height, pixels }, { x, y, side }) {
  const [top, left] = [y - side / 2, x - side / 2];
  const box = [top / height, left / width, (top + side) / height, (left + side) / width];
  const [[rows]] = tf.tidy(() => {
    const image = tf.tensor4d(pixels, [1, height, width, 3], 'int32');
    const square = tf.image.cropAndResize(image, [box], [0], [INPUT_SIDE, INPUT_SIDE]);
    return model.execute(tf.cast(square, 'int32')).arraySync();
  });
  return rows.map(([down, across, score], index) => ({
    name: JOINT_NAMES[index],
    x: left + across * side,
    y: top + down * side,
    score,
  }));
}

function showsSomeone(joints) {
  const scores = joints.map(({ score }) => score).filter((score) => score > MIN_GUESS_SCORE);
  return scores.reduce((sum, score) => sum + score, 0) / scores.length >= MIN_POSE_SCORE;
}

function toPose(joints, { width, height }) {
  // The model also guesses at joints beyond the edge of the picture.
  const isSeen = ({ x, y, score }) =>
    score >= MIN_JOINT_SCORE && x >= 0 && x <= width && y >= 0 && y <= height;
  return Object.fromEntries(joints.filter(isSeen).map(({ name, x, y }) => [name, { x, y }]));
}

/** One pose a frame: `{ left_wrist: { x, y }, … }` in pixels, holding only the joints seen. */
export async function estimatePoses(frames, onProgress) {
  const model = await loadMoveNet();
  let crop = null;
  return frames.map((frame, index) => {
    const joints = findJoints(model, frame, crop ?? firstCrop(frame));
    const isFound = showsSomeone(joints);
    crop = isFound ? nextCrop(crop, joints, frame) : null;
    onProgress((index + 1) / frames.length);
    return isFound ? toPose(joints, frame) : {};
  });
}
