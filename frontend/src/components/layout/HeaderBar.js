import { useIsFetching } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useGroups } from '../../hooks/groups/queries';
import { useMinute } from '../../hooks/useToday';
import { useIsOffline } from '../../store/connection';
import { usePalette } from '../../styles/scheme';
import { COLUMN, SPACE } from '../../styles/tokens';
import { agoText } from '../../utils/dayText';
import { Icon, Row, Text } from '../ui';

function RefreshSpinner() {
  const isFetching = useIsFetching({ queryKey: ['group'] }) > 0;
  const { muted } = usePalette();
  return isFetching && <ActivityIndicator aria-label="Updating" color={muted} />;
}

function OfflineLine() {
  const updatedAt = useGroups().dataUpdatedAt;
  const now = useMinute();
  return (
    <Row role="status" style={styles.offline}>
      <Icon name="offline" size={13} tone="muted" />
      <Text kind="caption" tone="muted">
        {updatedAt ? `Offline, updated ${agoText(updatedAt, now)}` : 'Offline'}
      </Text>
    </Row>
  );
}

/** The top of a screen, which also says when what is below may be out of date. */
export function HeaderBar({ trailing, children }) {
  const isOffline = useIsOffline();
  return (
    <View style={styles.header}>
      <Row style={styles.bar}>
        <Row gap="none" grow>
          {children}
        </Row>
        {!isOffline && <RefreshSpinner />}
        {trailing}
      </Row>
      {isOffline && <OfflineLine />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...COLUMN, paddingHorizontal: SPACE.lg },
  bar: { minHeight: 60 },
  offline: { marginTop: -SPACE.sm, paddingBottom: SPACE.sm },
});
