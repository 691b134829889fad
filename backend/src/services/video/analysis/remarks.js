// Each remark says what was seen, then one thing to try. The bands are coarse, and the wording
// is hedged wherever the camera's angle can shrink a measure.

export const HAND_NOT_SEEN =
  'A hand was hidden for part of the swing, so its length was not judged. Try filming from the side that your chest faces.';
export const LEGS_NOT_SEEN =
  'Your legs were not in clear view throughout the swing, so they were not judged. Try filming from further back, with both feet in the picture.';

export function remarkOnSwingSize({ wristTravel, handsShare }) {
  if (wristTravel >= 1.4) {
    return 'Your hand travelled a long way through the swing. Try ten in a row at an easy pace, keeping that length.';
  }
  if (handsShare < 0.8) return HAND_NOT_SEEN;
  return 'From this angle your swing looked short. Try turning your shoulders earlier, to give your arm room for a longer one.';
}

export function remarkOnStance({ stance }) {
  if (stance >= 1) {
    return 'Your feet were well apart, which makes a steady base. Try pushing off the outside foot to recover after the shot.';
  }
  if (stance >= 0.5) {
    return 'Your feet looked about shoulder-width apart, or a little more. Try a slightly longer last step for a steadier base.';
  }
  return 'From this angle your feet looked close together. If they were, try setting them wider than your shoulders before you swing.';
}

/** A camera in front under-reads the knees, so knees and hips must agree for a firm remark. */
export function remarkOnKnees({ kneeAngle, hipDrop }, stroke) {
  const isServe = stroke === 'serve';
  if (kneeAngle <= 135 && hipDrop >= 0.15) {
    const tip = isServe ? 'driving up from there to meet the ball' : 'rising smoothly as you swing';
    return `You bent your knees and your hips dropped clearly. Try ${tip}.`;
  }
  const moment = isServe ? 'as the toss goes up' : 'as you take the racket back';
  if (kneeAngle >= 150 && hipDrop < 0.1) {
    return `Your legs stayed fairly straight and your hips stayed high. Try bending your knees ${moment}.`;
  }
  return `You seemed to bend your legs a little. Try sinking slightly lower ${moment}, if that is comfortable.`;
}

// The tossing and hitting arms can't be told apart, so these two speak of the higher one.
export function remarkOnReach({ wristHeight }) {
  return wristHeight >= 0.75
    ? 'Your higher hand reached well above your head. Try letting a few tosses drop, to check that they peak above your racket at full stretch.'
    : 'Your higher hand was seen only just above your head. Try tossing a little higher, so that you have to stretch up to the ball.';
}

export function remarkOnElbow({ elbowAngle }) {
  if (elbowAngle === null || elbowAngle >= 140) return null;
  return 'Your elbow was still bent when your hand was at its highest. Try a few slow serves, straightening your arm as if to reach a high shelf.';
}
