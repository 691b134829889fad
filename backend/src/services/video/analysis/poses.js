import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import '@tensorflow/tfjs-backend-wasm';
import tf from '@tensorflow/tfjs-core';
// The package's index also loads its WebGPU and MediaPipe detectors, which are of no use here.
import moveNet from '@tensorflow-models/pose-detection/dist/movenet/detector.js';

const MIN_JOINT_SCORE = 0.3;

// The package exports no path to its models, so they are found from its entry point.
const MODELS = new URL(
  '../models/',
  pathToFileURL(createRequire(import.meta.url).resolve('@vladmandic/human')),
);

async function loadDetector() {
  await tf.setBackend('wasm');
  const model = JSON.parse(await readFile(new URL('movenet-lightning.json', MODELS), 'utf8'));
  const weights = await readFile(new URL('movenet-lightning.bin', MODELS));
  const modelUrl = tf.io.fromMemory({
    modelTopology: model.modelTopology,
    signature: model.signature,
    weightSpecs: model.weightsManifest.flatMap((group) => group.weights),
    weightData: new Uint8Array(weights).buffer,
  });
  // Smoothing would flatten the fastest part of a swing.
  return moveNet.load({ modelType: 'SinglePose.Lightning', modelUrl, enableSmoothing: false });
}

async function findPose(detector, { width, height, pixels }) {
  const image = tf.tensor3d(pixels, [height, width, 3], 'int32');
  const [pose] = await detector.estimatePoses(image);
  image.dispose();
  // The model also guesses at joints beyond the edge of the picture.
  const isSeen = ({ x, y, score }) =>
    score >= MIN_JOINT_SCORE && x >= 0 && x <= width && y >= 0 && y <= height;
  const joints = pose?.keypoints.filter(isSeen) ?? [];
  return Object.fromEntries(joints.map(({ name, x, y }) => [name, { x, y }]));
}

/** One pose a frame: `{ left_wrist: { x, y }, … }` in pixels, holding only the joints seen. */
export async function estimatePoses(frames, onProgress) {
  const detector = await loadDetector();
  const poses = [];
  for (const frame of frames) {
    poses.push(await findPose(detector, frame));
    onProgress(poses.length / frames.length);
  }
  return poses;
}
