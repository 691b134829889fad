import { themedStyles } from '../../styles/scheme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** A status word. `tone` is "notice", "gain" or "loss". */
export function Pill({ label, icon, tone = 'notice' }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.pill, styles[tone]]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text kind="caption" tone={tone} strong>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: { paddingHorizontal: SPACE.sm, paddingVertical: 3, borderRadius: RADIUS.round },
  notice: { backgroundColor: palette.noticeFill },
  gain: { backgroundColor: palette.highlight },
  loss: { backgroundColor: palette.lossFill },
}));
