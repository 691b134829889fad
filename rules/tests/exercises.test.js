import { EXERCISE_FOCUSES, EXERCISES } from '../src/exercises.js';

test('every focus has at least two exercises', () => {
  expect(EXERCISE_FOCUSES).toEqual(['footwork', 'strength', 'mobility', 'endurance']);
  for (const focus of EXERCISE_FOCUSES) {
    const exercises = EXERCISES.filter((exercise) => exercise.focus === focus);
    expect(exercises.length).toBeGreaterThanOrEqual(2);
  }
});

test('ids are unique, and those that logs may hold are still there', () => {
  const ids = EXERCISES.map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids).toEqual(
    expect.arrayContaining([
      'split-step-and-go',
      'cover-the-net',
      'legs-for-low-balls',
      'trunk-and-shoulders',
      'before-you-play',
      'after-the-match',
      'point-and-recover',
      'third-set-stamina',
    ]),
  );
});

describe.each(EXERCISES)('$title', ({ focus, steps }) => {
  test('has a known focus and takes 8 to 20 minutes', () => {
    const minutes = steps.reduce((total, { seconds }) => total + seconds, 0) / 60;
    expect(EXERCISE_FOCUSES).toContain(focus);
    expect(minutes).toBeGreaterThanOrEqual(8);
    expect(minutes).toBeLessThanOrEqual(20);
  });

  test('starts with a warm-up and includes a rest', () => {
    expect(steps[0].text).toMatch(/^Warm up: .*Stop at any point if something hurts/);
    expect(steps.some(({ text }) => text.startsWith('Rest.'))).toBe(true);
  });

  test('gives each step whole seconds, enough to read it', () => {
    expect(steps.filter(({ seconds }) => !Number.isInteger(seconds) || seconds < 20)).toEqual([]);
  });
});
