import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Touchable } from './Touchable';
import { Text } from './Text';

/** One line of a list. `children` go at its end, where a tappable one has a chevron by default. */
export function ListItem({
  title,
  detail,
  accessibilityLabel,
  icon,
  leading,
  tone,
  onPress,
  children,
  ...rest
}) {
  const style = [styles.item, Boolean(detail) && styles.twoLines];
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={20} tone={tone ?? 'action'} />)}
      <Stack gap="none" grow>
        <Text tone={tone}>{title}</Text>
        {Boolean(detail) && (
          <Text kind="small" tone="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {children === undefined ? onPress && <Icon name="forward" tone="muted" /> : children}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={accessibilityLabel ?? (detail ? `${title}, ${detail}` : title)}
      content="words"
      onPress={onPress}
      style={style}
      {...rest}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 48,
    paddingVertical: 6,
  },
  // More room between rows than between a row's own lines.
  twoLines: { paddingVertical: 10 },
});
