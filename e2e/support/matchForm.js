import { field, tap, tapInSheet } from './actions.js';

/** Counts real touches on the page, and notes whether any field took the keyboard. */
export async function watchThumb(page) {
  await page.evaluate(`window.thumb = { taps: 0, keyboard: false };
    window.ontouchstart = () => void (thumb.taps += 1);
    addEventListener('focusin', ({ target }) => (thumb.keyboard ||= target.matches('input, textarea')));`);
  return () => page.evaluate('thumb');
}

export async function chooseDay(page, day) {
  await tap(page, /^Date: /);
  await field(page, 'Another day').fill(day);
  await tapInSheet(page, 'Use this date');
}
