import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { hideToast, useOverlay } from '../../store/overlay';
import { themedStyles } from '../../styles/scheme';
import { COLUMN, RADIUS, SPACE, TOUCH } from '../../styles/tokens';
import { Row, Touchable, Text } from '../ui';

/** Put it under a screen's scrolling part. It takes its room from that, so it covers no control. */
export function Toast({ bottomInset = 0 }) {
  const styles = useStyles();
  const toast = useOverlay((state) => state.toast);
  if (!useIsFocused() || !toast) return null;

  const act = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <View style={[styles.strip, { marginBottom: bottomInset }]}>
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
  strip: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  toast: {
    minHeight: TOUCH,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: palette.hero,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
  text: { paddingVertical: SPACE.md },
}));
