import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { hideToast, useOverlay } from '../../store/overlay';
import { KINDS } from '../../store/pending/kinds';

const HELD_TEXTS = Object.values(KINDS).map(({ heldText }) => heldText);

/** A screen that shows a refusal needs no toast about it, which would crowd its buttons. */
export function useQuietAboutHeld(isShowingIt) {
  const isAnnounced = useOverlay(({ toast }) => HELD_TEXTS.includes(toast?.text));
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (isShowingIt && isFocused && isAnnounced) hideToast();
  }, [isShowingIt, isFocused, isAnnounced]);
}
