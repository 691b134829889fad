import { themedStyles } from '../../styles/scheme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** A sentence that needs noticing, or nothing when there is no `text`. `isProblem` makes it an alert. */
export function Notice({ title, text, icon, isProblem, action }) {
  const styles = useStyles();
  if (!text) return null;
  const tone = isProblem ? 'loss' : 'notice';
  return (
    <Stack gap="sm" role={isProblem ? 'alert' : undefined} style={[styles.box, styles[tone]]}>
      <Row>
        <Icon name={icon ?? (isProblem ? 'alert' : 'info')} tone={tone} />
        <Stack gap="none" grow>
          {title && (
            <Text tone={tone} strong>
              {title}
            </Text>
          )}
          <Text kind="small" tone={tone}>
            {text}
          </Text>
        </Stack>
      </Row>
      {action && <Button kind="secondary" {...action} />}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { padding: SPACE.md, borderRadius: RADIUS.control },
  notice: { backgroundColor: palette.noticeFill },
  loss: { backgroundColor: palette.lossFill },
}));
