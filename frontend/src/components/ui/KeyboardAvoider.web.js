import { useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';

// React Native's own view does nothing in a browser, and Safari's keyboard covers the page instead
// of resizing it. Only the visual viewport tells which part is left.

function subscribe(onChange) {
  const listening = new AbortController();
  for (const type of ['resize', 'scroll']) {
    window.visualViewport.addEventListener(type, onChange, { signal: listening.signal });
  }
  return () => listening.abort();
}

function hiddenAbove() {
  const { scale, offsetTop } = window.visualViewport;
  // A page that is zoomed in hides its edges on purpose.
  return scale > 1.01 ? 0 : Math.round(offsetTop);
}

function hiddenBelow() {
  const { scale, offsetTop, height } = window.visualViewport;
  const pageHeight = document.documentElement.clientHeight;
  return scale > 1.01 ? 0 : Math.max(0, Math.round(pageHeight - height - offsetTop));
}

export function KeyboardAvoider({ style, ...rest }) {
  const marginTop = useSyncExternalStore(subscribe, hiddenAbove);
  const marginBottom = useSyncExternalStore(subscribe, hiddenBelow);
  const hidden = marginTop + marginBottom;
  useEffect(() => {
    if (hidden > 0) document.activeElement.scrollIntoView({ block: 'nearest' });
  }, [hidden]);
  return <View style={[style, { marginTop, marginBottom }]} {...rest} />;
}
