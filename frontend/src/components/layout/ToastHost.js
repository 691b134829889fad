import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useOverlay } from '../../store/overlay';
import { themedStyles } from '../../styles/scheme';
import { COLUMN, RADIUS, SPACE, TOUCH } from '../../styles/tokens';
import { Row, Touchable, Text } from '../ui';

const ABOVE_FOOTERS = 140;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useOverlay((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, toast.action ? 8000 : 3500);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const act = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <View
      style={[
        styles.layer,
        !toast.action && styles.untouchable,
        { bottom: insets.bottom + ABOVE_FOOTERS },
      ]}
    >
      <Row role="status" style={styles.toast}>
        <Text kind="small" tone="heroText" grow style={styles.text}>
          {toast.text}
        </Text>
        {toast.action && (
          <Touchable label={toast.action.label} onPress={act}>
            <Text kind="small" tone="ball" strong centred>
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { ...COLUMN, position: 'absolute', paddingHorizontal: SPACE.lg },
  untouchable: { pointerEvents: 'none' },
  toast: {
    minHeight: TOUCH,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: palette.hero,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.35)',
  },
  text: { paddingVertical: SPACE.md },
}));
