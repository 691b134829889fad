import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const PULL_DISTANCE = 90;

/** react-native-web's RefreshControl does nothing. The header's spinner shows this one working. */
export function PullToRefresh({ onRefresh, children }) {
  const startY = useRef(null);

  function onTouchStart({ currentTarget, nativeEvent }) {
    const isAtTop = currentTarget.firstChild.scrollTop <= 0;
    startY.current = isAtTop ? nativeEvent.touches[0].clientY : null;
  }

  function onTouchEnd({ nativeEvent }) {
    if (
      startY.current !== null &&
      nativeEvent.changedTouches[0].clientY - startY.current > PULL_DISTANCE
    )
      onRefresh();
  }

  return (
    <View onTouchStart={onTouchStart} onTouchEnd={onTouchEnd} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
