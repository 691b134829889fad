import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGroup } from '../../hooks/useGroup';
import { closeSheet, useOverlay } from '../../store/overlay';
import { themedStyles } from '../../styles/scheme';
import { COLUMN, RADIUS, SPACE } from '../../styles/tokens';
import { Button, Icon, IconButton, KeyboardAvoider, ListItem, Row, Stack, Text } from '../ui';
import { GestureRoot, BottomSheet } from '../ui/motion';
import { shieldTap, TapShield } from '../ui/TapShield';

function Question({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  alternative,
  onConfirm,
}) {
  return (
    <Stack>
      <Text tone="muted">{message}</Text>
      {alternative && (
        <Button
          label={alternative.label}
          onPress={() => {
            closeSheet();
            alternative.onPress();
          }}
        />
      )}
      <Button kind={destructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
      {cancelLabel && <Button kind="secondary" label={cancelLabel} onPress={closeSheet} />}
    </Stack>
  );
}

function Options({ options }) {
  return (
    <Stack gap="none">
      {options.map(({ onPress, isChosen, ...item }, index) => (
        <ListItem
          key={index}
          {...item}
          aria-current={isChosen}
          onPress={() => {
            closeSheet();
            onPress();
          }}
        >
          {isChosen ? <Icon name="tick" tone="action" /> : null}
        </ListItem>
      ))}
    </Stack>
  );
}

/** The top layer: the open sheet or dialog, in reach of a thumb, and over that the tap shield. */
export function SheetHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useOverlay((state) => state.sheet);
  const groupId = useGroup()?.id;
  if (!sheet || (sheet.groupId && sheet.groupId !== groupId)) return <TapShield />;

  const handle = (
    <View collapsable={false}>
      <Row spread style={styles.head}>
        <Text kind="heading" heading>
          {sheet.title}
        </Text>
        <IconButton label="Close" icon="close" tone="muted" onPress={closeSheet} />
      </Row>
    </View>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={sheet.title}
      onRequestClose={closeSheet}
    >
      <GestureRoot>
        <KeyboardAvoider style={styles.scrim}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={(event) => {
              shieldTap(event);
              closeSheet();
            }}
            style={StyleSheet.absoluteFill}
          />
          <BottomSheet key={sheet.id} handle={handle} onDismiss={closeSheet} style={styles.panel}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: SPACE.lg + insets.bottom }]}
            >
              {sheet.message && <Text tone="muted">{sheet.message}</Text>}
              {sheet.question && <Question {...sheet.question} />}
              {sheet.options && <Options options={sheet.options} />}
              {sheet.content}
            </ScrollView>
          </BottomSheet>
        </KeyboardAvoider>
        <TapShield />
      </GestureRoot>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  panel: {
    ...COLUMN,
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
  head: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingVertical: SPACE.sm },
  content: { paddingHorizontal: SPACE.lg, paddingTop: 2 },
}));
