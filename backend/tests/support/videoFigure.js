import sharp from 'sharp';
import { encodeFrames } from './videoClips.js';

// A drawn player, seen from the side. Lengths are in pixels, and angles in degrees.

const [WIDTH, HEIGHT, GROUND] = [360, 480, 440];
const [TORSO, LEG_BONE, ARM_BONE] = [92, 78, 52];
const [SKIN, SHIRT, SHORTS] = ['#d9a066', '#f4f4f4', '#1d2f6f'];
const FRAMES_PER_POSITION = 8;

/** The point `length` away, where 0° is straight down and 90° is forwards. */
const from = ([x, y], length, angle) => [
  x + length * Math.sin((angle * Math.PI) / 180),
  y + length * Math.cos((angle * Math.PI) / 180),
];
const line = (colour, width, ...points) =>
  `<polyline points="${points.join(' ')}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const dot = (colour, radius, [x, y]) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`;

function leg(hip, tilt, spread) {
  const knee = from(hip, LEG_BONE, spread + tilt);
  const ankle = from(knee, LEG_BONE, spread - tilt);
  return [
    line('#8a5a30', 22, hip, knee, ankle),
    line(SKIN, 19, hip, knee, ankle),
    line(SHORTS, 31, hip, from(hip, LEG_BONE * 0.6, spread + tilt)),
    line('#fff', 15, from(ankle, 4, 0), from(ankle, 24, 70)),
  ];
}

function arm(shoulder, [upper, lower]) {
  const elbow = from(shoulder, ARM_BONE, upper);
  const wrist = from(elbow, ARM_BONE, lower);
  return [
    line('#8a5a30', 16, shoulder, elbow, wrist),
    line(SKIN, 13, shoulder, elbow, wrist),
    dot(SKIN, 9, from(wrist, 7, lower)),
    line(SHIRT, 21, shoulder, from(shoulder, ARM_BONE * 0.4, upper)),
  ];
}

function picture([kneeAngle, ...arms]) {
  const tilt = (180 - kneeAngle) / 2;
  const [x, y] = [WIDTH / 2, GROUND - from([0, 0], 2 * LEG_BONE, tilt)[1]];
  const top = y - TORSO;
  const parts = [
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="#3f7a55"/>`,
    leg([x - 12, y], tilt, -6),
    leg([x + 12, y], tilt, 6),
    line(SKIN, 16, [x, top], [x, top - 25]),
    `<polygon points="${x - 26},${top - 8} ${x + 26},${top - 8} ${x + 24},${y - 6} ${x - 24},${y - 6}" fill="${SHIRT}"/>`,
    dot('#2b1b10', 21, [x - 2, top - 41]),
    dot(SKIN, 18, [x + 3, top - 35]),
    [dot('#222', 2.5, [x + 1, top - 39]), dot('#222', 2.5, [x + 14, top - 39])],
    line('#933', 2, [x + 3, top - 25], [x + 12, top - 25]),
    arm([x + 24, top], arms.slice(0, 2)),
    arm([x - 24, top], arms.slice(2)),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${parts.flat().join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** The bytes of a WebM clip of a serve, in which the knees bend to `kneeAngle`. */
export async function serveClip(kneeAngle) {
  // The knees, then the upper and lower tossing arm, then those of the hitting arm.
  const ready = [176, 20, 40, -15, -10];
  const loaded = [kneeAngle, 160, 162, -85, -165];
  const reaching = [176, 30, 60, -165, -168];
  const positions = [ready, ready, loaded, loaded, reaching, reaching, ready, ready];
  const frames = positions
    .slice(1)
    .flatMap((to, index) =>
      Array.from({ length: FRAMES_PER_POSITION }, (_, frame) =>
        positions[index].map(
          (value, part) => value + ((to[part] - value) * frame) / FRAMES_PER_POSITION,
        ),
      ),
    );
  return encodeFrames(await Promise.all(frames.map(picture)));
}
