import fc from 'fast-check';
import { FAILURES } from '../../src/services/video/analysis/failures.js';
import { reviewStroke } from '../../src/services/video/analysis/feedback.js';
import { measureStroke } from '../../src/services/video/analysis/measures.js';

const TORSO = 60;
const [THIGH, UPPER_ARM] = [0.8, 0.55];
const READY = { hand: [0.2, -0.7], crouch: 0, stance: 0.4, x: 0 };

/** The middle joint of a limb whose two bones are each `bone` long. */
function bend([ax, ay], [bx, by], bone) {
  const span = Math.hypot(bx - ax, by - ay);
  const out = Math.sqrt(Math.max(0, bone ** 2 - (span / 2) ** 2)) / span;
  return [(ax + bx) / 2 - (by - ay) * out, (ay + by) / 2 + (bx - ax) * out];
}

/** A side-on stick figure in pixels. Inputs are torso lengths; `hand` is from the shoulder. */
function figure({ hand, crouch, stance, x }) {
  const hipY = Math.sqrt((2 * THIGH) ** 2 - (stance / 2) ** 2) * (1 - crouch);
  const [hip, shoulder] = [0, 1].map((up) => [0, hipY + up]);
  const joints = [
    ['left', [0.1, -0.8], -stance / 2],
    ['right', hand, stance / 2],
  ].flatMap(([side, [handX, handY], footX]) => {
    const [wrist, ankle] = [
      [handX, shoulder[1] + handY],
      [footX, 0],
    ];
    const [elbow, knee] = [bend(shoulder, wrist, UPPER_ARM), bend(hip, ankle, THIGH)];
    return Object.entries({ shoulder, elbow, wrist, hip, knee, ankle }).map(([name, [dx, dy]]) => [
      `${side}_${name}`,
      { x: 240 + (x + dx) * TORSO, y: 300 - dy * TORSO },
    ]);
  });
  return Object.fromEntries(joints);
}

/** Poses that glide through the key positions, `pace` frames from each to the next. */
function perform(positions, pace = 5) {
  const keys = positions.map((position) => ({ ...READY, ...position }));
  return keys.slice(1).flatMap((to, index) =>
    Array.from({ length: pace }, (_, frame) => {
      const from = keys[index];
      const mix = (a, b) => a + ((b - a) * frame) / pace;
      return figure({
        hand: from.hand.map((value, axis) => mix(value, to.hand[axis])),
        crouch: mix(from.crouch, to.crouch),
        stance: mix(from.stance, to.stance),
        x: mix(from.x, to.x),
      });
    }),
  );
}

const hold = (position) => [position, position];
const forehand = ({ reach = 0.95, crouch = 0.25, stance = 1.5, pace } = {}) =>
  perform(
    [
      ...hold({ stance }),
      ...hold({ hand: [-reach, -0.3], crouch, stance }),
      ...hold({ hand: [reach, -0.1], stance }),
      ...hold({ stance }),
    ],
    pace,
  );
const serve = ({ top = 1.1, crouch = 0.25, landing = 0 } = {}) =>
  perform([
    ...hold({}),
    ...hold({ hand: [-0.7, 0], crouch }),
    ...hold({ hand: [0, top] }),
    { hand: [0.8, 0] },
    ...hold({ hand: [0.1, -1], crouch: landing }),
    {},
  ]);
const stand = (frames, position = {}) => perform(hold(position), frames);

const mapJoints = (poses, change) =>
  poses.map((pose) => Object.fromEntries(Object.entries(pose).map(change).filter(Boolean)));
const without = (poses, pattern) => mapJoints(poses, (joint) => !pattern.test(joint[0]) && joint);
const mirror = (poses) =>
  mapJoints(poses, ([name, { x, y }]) => [
    name.replace(/left|right/, (side) => (side === 'left' ? 'right' : 'left')),
    { x: 480 - x, y },
  ]);

/** Moves every joint by up to a pixel each way, and loses one in fifty. */
function roughen(poses, seed) {
  let state = seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const jitter = (value) => value + 2 * random() - 1;
  return mapJoints(
    poses,
    ([name, { x, y }]) => random() > 0.02 && [name, { x: jitter(x), y: jitter(y) }],
  );
}

const review = (poses, stroke = 'forehand') => reviewStroke(measureStroke(poses, stroke), stroke);
const saying = (...phrases) => ({ feedback: phrases.map((text) => expect.stringContaining(text)) });

test('measures give back the figure that was drawn', () => {
  const { playerShare, wristTravel, legs } = measureStroke(forehand(), 'forehand');
  expect(playerShare).toBe(1);
  expect(wristTravel).toBeCloseTo(Math.hypot(1.9, 0.2));
  expect(legs.stance).toBeCloseTo(1.5);

  expect(legs.kneeAngle).toBeCloseTo(108.5, 0);

  const { wristHeight, elbowAngle } = measureStroke(serve({ top: 0.55 }), 'serve');
  expect(wristHeight).toBeCloseTo(0.55);
  expect(elbowAngle).toBeCloseTo(60);
});

test('remarks quote those figures', () => {
  expect(review(forehand())).toEqual(saying('about 1.9 times', 'about 1.5 times', 'about 110°'));
});

describe.each([
  [
    'a full forehand',
    'forehand',
    forehand(),
    saying('a long way', 'well apart', 'bent your knees'),
  ],
  [
    'a short, stiff backhand',
    'backhand',
    forehand({ reach: 0.55, crouch: 0, stance: 0.4 }),
    saying('looked short', 'close together', 'fairly straight'),
  ],
  [
    'a middling forehand',
    'forehand',
    forehand({ crouch: 0.09, stance: 0.8 }),
    saying('a long way', 'shoulder-width', 'moderately'),
  ],
  ['a full serve', 'serve', serve(), saying('knees deeply', 'stretched out')],
  [
    'a serve with less bend',
    'serve',
    serve({ crouch: 0.1 }),
    saying('moderately', 'stretched out'),
  ],
  [
    'a low, stiff serve',
    'serve',
    serve({ top: 0.62, crouch: 0 }),
    saying('fairly straight', 'still bent'),
  ],
  ['a forehand sent as a serve', 'serve', forehand(), FAILURES.noServe],
  ['someone standing still', 'forehand', stand(60), FAILURES.noSwing],
])('%s', (_name, stroke, poses, expected) => {
  test('is described', () => {
    expect(review(poses, stroke)).toEqual(expected);
  });

  test('reads the same when mirrored, or smaller in the picture', () => {
    const smaller = mapJoints(poses, ([name, { x, y }]) => [name, { x: x / 3, y: y / 3 }]);
    expect(review(mirror(poses), stroke)).toEqual(expected);
    expect(review(smaller, stroke)).toEqual(expected);
  });

  test('reads the same through noise and lost joints', () => {
    const holds = fc.property(fc.integer({ min: 1, max: 2 ** 30 }), (seed) => {
      expect(review(roughen(poses, seed), stroke)).toEqual(expected);
    });
    fc.assert(holds, { seed: 1, numRuns: 25 });
  });
});

describe('is not misled by', () => {
  const stiff = { crouch: 0, stance: 0.4 };

  test('slow motion', () => {
    expect(review(forehand({ pace: 30 }))).toEqual(review(forehand()));
  });

  test('a crouch and a stride long before the swing', () => {
    const poses = [...stand(15, { crouch: 0.4, stance: 1.5 }), ...stand(60), ...forehand(stiff)];
    expect(review(poses)).toEqual(saying('a long way', 'close together', 'fairly straight'));
  });

  test('a bystander who is followed for a moment', () => {
    const poses = [...stand(10, { x: 3, crouch: 0.4, stance: 1.5 }), ...forehand(stiff)];
    expect(review(poses)).toEqual(saying('a long way', 'close together', 'fairly straight'));
  });

  test('knees that bend only on landing from a serve', () => {
    const { feedback } = review(serve({ crouch: 0, landing: 0.3 }), 'serve');
    expect(feedback[0]).toContain('fairly straight');
  });

  test('knees that bend only on turning away from a forehand', () => {
    const poses = [...forehand(stiff).slice(0, 24), ...stand(10, { hand: [0.7, 0], crouch: 0.4 })];
    expect(review(poses).feedback.at(-1)).toContain('fairly straight');
  });

  test('one stray wrist', () => {
    const poses = [...stand(20), ...stand(1, { hand: [0, 1.1] }), ...stand(20)];
    expect(review(poses)).toEqual(FAILURES.noSwing);
  });

  test("a walker's arms", () => {
    const steps = [0, 1, 2, 3, 4, 5].map((x) => ({ x, hand: [x % 2 ? 0.65 : -0.65, -0.8] }));
    expect(review(perform(steps, 8))).toEqual(FAILURES.noSwing);
  });
});

describe('judges nothing that it did not see', () => {
  test('no legs without feet, even when they leave only in mid-swing', () => {
    const poses = forehand();
    const steppedOut = poses.toSpliced(10, 12, ...without(poses.slice(10, 22), /ankle/));
    expect(review(without(poses, /ankle/))).toEqual(saying('a long way', 'not judged'));
    expect(review(steppedOut)).toEqual(saying('a long way', 'not judged'));
  });

  test('no short swing when a hand was hidden, and no review when the feet were too', () => {
    const poses = without(forehand({ reach: 0.55 }), /left_wrist/);
    expect(review(poses)).toEqual(saying('hand was hidden', 'well apart', 'bent your knees'));
    expect(review(without(poses, /ankle/))).toEqual(FAILURES.unclear);
  });

  test('no elbow without elbows', () => {
    expect(review(without(serve({ top: 0.62 }), /elbow/), 'serve')).toEqual(saying('driving up'));
  });

  test('no swing without wrists', () => {
    expect(review(without(forehand(), /wrist/))).toEqual(FAILURES.noSwing);
  });

  test('no player when the clip is mostly empty', () => {
    expect(review([...forehand(), ...Array(30).fill({})])).toEqual(FAILURES.noPlayer);
    expect(review([])).toEqual(FAILURES.noPlayer);
  });
});

test('every item gives its measured figure, then one thing to try', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const shape = fc.record({
    reach: between(0.5, 1),
    top: between(0.55, 1.1),
    crouch: between(0, 0.4),
    stance: between(0.2, 2),
  });
  const holds = fc.property(shape, (body) => {
    const items = [...review(forehand(body)).feedback, ...review(serve(body), 'serve').feedback];
    for (const item of items)
      expect(item).toMatch(
        /^[^.]+ about (\d+°|\d\.\d times)[^.]+\. (Try|If they were, try) [^.]+\.$/,
      );
  });
  fc.assert(holds, { seed: 1, numRuns: 50 });
});
