import { useEffect, useRef, useState } from 'react';
import { currentUserId } from '../store/account';
import { persistedStore } from '../store/persisted';

// On the device, because fetching a new code from the mail app can reload the page.
const useRescued = persistedStore('rescuedForms', { byKey: {} });

const keep = (key, values) =>
  useRescued.setState(({ byKey }) => ({ byKey: { ...byKey, [key]: values } }));

/**
 * Carries a form's values over a sign-in that ends under it. Gives `[rescued, remember]`: the values
 * that were kept for this user, if any, and a function to tell of the latest.
 */
export function useRescuedValues(formName) {
  const [key] = useState(() => `${currentUserId()}/${formName}`);
  const [rescued] = useState(() => useRescued.getState().byKey[key]);
  const latest = useRef(rescued);

  useEffect(() => {
    keep(key, undefined);
    return () => {
      if (!currentUserId()) keep(key, latest.current);
    };
  }, [key]);

  const remember = (values) => {
    latest.current = values;
  };
  return [rescued, remember];
}
