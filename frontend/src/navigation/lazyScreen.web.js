import { lazy, useState } from 'react';

let screens;

/** Fetches the screens that can wait until the first one is usable. */
export const loadLazyScreens = async () => (screens ??= await import('../screens/lazy'));

/** One of those screens. Once they have arrived it draws at once, with no pause on a fallback. */
export function lazyScreen(name) {
  const Awaited = lazy(async () => ({ default: (await loadLazyScreens())[name] }));
  return function LazyScreen(props) {
    const [Screen] = useState(() => screens?.[name] ?? Awaited);
    return <Screen {...props} />;
  };
}
