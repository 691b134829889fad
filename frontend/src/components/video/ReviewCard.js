import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { strokeText } from '../../utils/clipText';
import { momentText } from '../../utils/dayText';
import { Card, ListItem, Pill } from '../ui';

const STATUS_PILLS = {
  analysing: { label: 'Analysing', icon: 'pending' },
  done: { label: 'Ready', tone: 'gain' },
  failed: { label: 'Failed', tone: 'loss' },
};

export function ReviewCard({ review, onPress }) {
  const [title, detail] = [strokeText(review.stroke), momentText(review.createdAt)];
  const pill = STATUS_PILLS[review.status];
  return (
    <Card list style={styles.card}>
      <ListItem
        title={title}
        detail={detail}
        accessibilityLabel={`${title}, ${detail}, ${pill.label}`}
        onPress={onPress}
      >
        <Pill {...pill} />
      </ListItem>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACE.sm } });
