import { lazy, useState } from 'react';

let screens;

/** Fetches the screens that can wait until the first one is usable. */
export const loadLaterScreens = async () => (screens ??= await import('../screens/later'));

/** One of those screens. Once they have arrived it draws at once, with no pause on a fallback. */
export function later(name) {
  const Awaited = lazy(async () => ({ default: (await loadLaterScreens())[name] }));
  return function LaterScreen(props) {
    const [Screen] = useState(() => screens?.[name] ?? Awaited);
    return <Screen {...props} />;
  };
}
