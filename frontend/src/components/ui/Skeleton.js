import { View } from 'react-native';
import { themedStyles } from '../../styles/scheme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Pulse } from './motion';

export function Skeleton({ blocks = 3 }) {
  const styles = useStyles();
  return (
    <Pulse role="progressbar" aria-label="Loading" style={styles.stack}>
      {Array.from({ length: blocks }, (_, index) => (
        <View key={index} style={styles.block} />
      ))}
    </Pulse>
  );
}

const useStyles = themedStyles((palette) => ({
  stack: { gap: SPACE.md },
  block: { height: 104, borderRadius: RADIUS.card, backgroundColor: palette.line },
}));
