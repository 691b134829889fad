// Each remark gives the figure that was measured, then one thing to try. The bands are coarse, and
// the wording is hedged wherever the camera's angle can shrink a measure.

export const HAND_NOT_SEEN =
  'A hand was hidden for part of the swing, so its length was not judged. Try filming from the side that your chest faces.';
export const LEGS_NOT_SEEN =
  'Your legs were not in clear view throughout the swing, so they were not judged. Try filming from further back, with both feet in the picture.';

// A band is chosen by the rounded figure, so that one figure never gets two verdicts.
const toTenths = (length) => Math.round(length * 10) / 10;
const toFives = (angle) => Math.round(angle / 5) * 5;
const lengthText = (length) => `about ${length.toFixed(1)} times the length of your torso`;
const angleText = (angle) => `about ${angle}°, where 180° is straight`;

export function remarkOnSwingSize({ wristTravel, handsShare }) {
  const travel = toTenths(wristTravel);
  if (travel >= 1.4) {
    return `Your hand travelled a long way: ${lengthText(travel)}. Try ten in a row at an easy pace, keeping that length.`;
  }
  if (handsShare < 0.8) return HAND_NOT_SEEN;
  return `From this angle your swing looked short: ${lengthText(travel)}. Try turning your shoulders earlier, to give your arm room for a longer one.`;
}

export function remarkOnStance({ stance }) {
  const width = toTenths(stance);
  if (width >= 1) {
    return `Your feet were well apart: ${lengthText(width)}. Try pushing off the outside foot to recover after the shot.`;
  }
  if (width >= 0.5) {
    return `Your feet looked shoulder-width apart, or a little more: ${lengthText(width)}. Try a slightly longer last step for a steadier base.`;
  }
  return `From this angle your feet looked close together: ${lengthText(width)}. If they were, try setting them wider than your shoulders before you swing.`;
}

export function remarkOnKnees({ kneeAngle }, stroke) {
  const angle = toFives(kneeAngle);
  const isServe = stroke === 'serve';
  if (angle <= 115) {
    const tip = isServe ? 'driving up from there to meet the ball' : 'rising smoothly as you swing';
    return `You bent your knees deeply, to ${angleText(angle)}. Try ${tip}.`;
  }
  const moment = isServe ? 'as the toss goes up' : 'as you take the racket back';
  if (angle <= 145) {
    return `You bent your knees moderately, to ${angleText(angle)}. Try sinking slightly lower ${moment}, if that is comfortable.`;
  }
  return `From this angle your legs looked fairly straight, at ${angleText(angle)}. If they were, try bending your knees ${moment}.`;
}

// The tossing and hitting arms can't be told apart, so this speaks of the one that goes higher.
export function remarkOnElbow({ elbowAngle }) {
  if (elbowAngle === null) return null;
  const angle = toFives(elbowAngle);
  return angle >= 150
    ? `At your highest reach your arm was stretched out, at ${angleText(angle)}. Try letting a few tosses drop, to check that they peak above your racket at full stretch.`
    : `At your highest reach your elbow was still bent, at ${angleText(angle)}. Try a few slow serves, straightening your arm as if to reach a high shelf.`;
}
