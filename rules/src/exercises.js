export const EXERCISE_FOCUSES = ['footwork', 'strength', 'mobility', 'endurance'];

const step = (seconds, text) => ({ text, seconds });
const rest = (seconds) => step(seconds, 'Rest. Walk about and let your breathing settle.');

/** Repeats the steps with a rest between rounds, and none after the last. */
const rounds = (count, restSeconds, steps) =>
  Array.from({ length: count }, (_, round) =>
    round === 0 ? steps : [rest(restSeconds), ...steps],
  ).flat();

const ACTIVE_WARM_UP = [
  step(90, 'Warm up: walk briskly, then ease into a jog. Stop at any point if something hurts.'),
  step(45, 'Warm up: side-step gently left and right, circling your arms.'),
  step(45, 'Warm up: hold a fence or wall and swing each leg forwards and back.'),
];
const GENTLE_WARM_UP = step(
  90,
  'Warm up: march on the spot and roll your shoulders. Stop at any point if something hurts.',
);
const COOL_DOWN = step(90, 'Cool down: walk slowly and shake out your arms and legs.');

// Logs of finished exercises store these ids, so an id never changes.
export const EXERCISES = [
  {
    id: 'split-step-and-go',
    title: 'Split step and go',
    focus: 'footwork',
    summary: 'A quicker first step for returns and volleys. You need a few metres of dry ground.',
    steps: [
      ...ACTIVE_WARM_UP,
      ...rounds(3, 45, [
        step(30, 'Split step: hop just off the ground and land softly, feet wide, knees bent.'),
        step(30, 'Split step, take two steps to your forehand side, swing and shuffle back.'),
        step(30, 'Split step, take two steps to your backhand side, swing and shuffle back.'),
      ]),
      COOL_DOWN,
    ],
  },
  {
    id: 'cover-the-net',
    title: 'Cover the net',
    focus: 'footwork',
    summary: 'Close in, poach and chase a lob, on half a court with no ball.',
    steps: [
      ...ACTIVE_WARM_UP,
      ...rounds(3, 60, [
        step(40, 'Jog in from the baseline, split step at the service line, volley and walk back.'),
        step(40, 'Poach: move forwards and across to the centre, volley and return to your spot.'),
        step(40, 'Lob: turn sideways and side-step back, then reach up. Never run backwards.'),
      ]),
      COOL_DOWN,
    ],
  },
  {
    id: 'shadow-strokes',
    title: 'Shadow forehands and backhands',
    focus: 'footwork',
    summary: 'Step, turn and swing with no ball. You need a racket and room to swing it.',
    steps: [
      ...ACTIVE_WARM_UP,
      ...rounds(3, 45, [
        step(40, 'Backhand: turn your shoulders, step across and swing slowly from low to high.'),
        step(40, 'Forehand: turn, step out, meet the ball in front and finish over your shoulder.'),
        step(40, 'Swing one of each in turn, with a split step between them.'),
      ]),
      COOL_DOWN,
    ],
  },
  {
    id: 'legs-for-low-balls',
    title: 'Legs for low balls',
    focus: 'strength',
    summary: 'Body-weight work for getting down to the ball and back up. No kit needed.',
    steps: [
      ...ACTIVE_WARM_UP,
      ...rounds(2, 60, [
        step(40, 'Squat slowly as if to a chair, heels down, only as low as is comfortable.'),
        step(40, 'Step back into a shallow lunge, changing legs. Hold a wall if you need to.'),
        rest(30),
        step(40, 'Step wide to one side, sit into that hip and push back. Change sides each time.'),
        step(40, 'Rise on to your toes, then take three seconds to lower your heels.'),
        step(40, 'Lie on your back with knees bent. Lift your hips, pause and lower them.'),
      ]),
      COOL_DOWN,
    ],
  },
  {
    id: 'trunk-and-shoulders',
    title: 'Trunk and shoulders',
    focus: 'strength',
    summary: 'Steady support for serves and overheads. You need a wall and a mat or towel.',
    steps: [
      GENTLE_WARM_UP,
      step(45, 'Warm up: circle your arms, small at first and then larger.'),
      ...rounds(2, 60, [
        step(40, 'Do slow press-ups against a wall, with your body in a straight line.'),
        step(
          40,
          'Elbows bent at your sides, turn your forearms out and pinch your shoulder blades.',
        ),
        step(40, 'On hands and knees, reach out one arm and the opposite leg. Change sides.'),
        rest(30),
        step(20, 'Hold a side plank on your left forearm and knees. Keep breathing.'),
        step(20, 'Hold a side plank on your right forearm and knees. Keep breathing.'),
      ]),
      COOL_DOWN,
    ],
  },
  {
    id: 'before-you-play',
    title: 'Before you play',
    focus: 'mobility',
    summary: 'Loosen up from ankles to shoulders while you wait for a court.',
    steps: [
      ...ACTIVE_WARM_UP,
      step(40, 'Circle each ankle both ways, then rock from heels to toes.'),
      step(40, 'Walk forwards, drawing one knee towards your chest with each step.'),
      step(40, 'With feet wide, shift your weight slowly from one bent knee to the other.'),
      rest(20),
      step(40, 'Hold your racket across your chest and turn your shoulders left and right.'),
      step(30, 'Circle your wrists, then open and close your hands.'),
      step(60, 'Swing forehands and backhands with no ball, building from slow to playing speed.'),
      step(40, 'Go through your serve at half speed, reaching a little higher each time.'),
    ],
  },
  {
    id: 'after-the-match',
    title: 'After the match',
    focus: 'mobility',
    summary: 'Easy held stretches. Look for a mild pull, never pain, and do not bounce.',
    steps: [
      GENTLE_WARM_UP,
      step(40, 'Left calf: lean on a wall with your left leg straight behind you, heel down.'),
      step(40, 'Right calf: lean on the wall with your right leg straight behind you, heel down.'),
      step(40, 'Left thigh: hold the wall and draw your left heel up behind you.'),
      step(40, 'Right thigh: hold the wall and draw your right heel up behind you.'),
      step(40, 'Left hamstring: put your left heel out in front and tip forwards from the hips.'),
      step(40, 'Right hamstring: put your right heel out in front and tip forwards from the hips.'),
      rest(20),
      step(60, 'Shoulders: draw one arm across your chest. Change arms halfway.'),
      step(
        60,
        'Forearms: with one arm straight, ease the hand down, then up. Change arms halfway.',
      ),
      step(40, 'Stand tall, let your arms hang and breathe slowly.'),
    ],
  },
  {
    id: 'point-and-recover',
    title: 'Point and recover',
    focus: 'endurance',
    summary: 'Short efforts and short rests, in the rhythm of a long game. Brisk, never flat out.',
    steps: [
      ...ACTIVE_WARM_UP,
      ...rounds(3, 60, [
        step(20, 'Shuffle briskly from side to side, swinging at each end.'),
        rest(25),
        step(20, 'Run forwards five steps, slow down, turn and jog back. Keep going.'),
        rest(25),
        step(20, 'Move in a figure of eight around two balls on the ground.'),
      ]),
      COOL_DOWN,
    ],
  },
  {
    id: 'third-set-stamina',
    title: 'Third-set stamina',
    focus: 'endurance',
    summary: 'Steady jogging or fast walking, at a pace that still lets you talk.',
    steps: [
      ...ACTIVE_WARM_UP,
      ...rounds(3, 60, [
        step(180, 'Jog or walk fast. You should be able to speak in full sentences.'),
        step(45, 'Go a little faster, so that you can manage only short sentences.'),
      ]),
      COOL_DOWN,
    ],
  },
];
