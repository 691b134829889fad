import { StyleSheet } from 'react-native';
import { SPACE, TOUCH } from '../../styles/tokens';
import { Button } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** A heading over its content, with an optional `action`, which is a Button's props. */
export function Section({ title, action, children }) {
  return (
    <Stack gap="none">
      <Row spread style={styles.head}>
        <Text kind="heading" heading style={styles.title}>
          {title}
        </Text>
        {action && <Button kind="link" {...action} />}
      </Row>
      <Stack>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: TOUCH, marginTop: -4 },
  title: { paddingVertical: SPACE.sm },
});
