import { totalSeconds } from './exerciseClock';

export const focusText = (focus) => focus[0].toUpperCase() + focus.slice(1);

/** "Footwork · 11 min" */
export const exerciseOutline = ({ focus, steps }) =>
  `${focusText(focus)} · ${Math.round(totalSeconds(steps) / 60)} min`;
