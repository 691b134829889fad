import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from '../../hooks/useRefresh';
import { themedStyles } from '../../styles/scheme';
import { COLUMN, SPACE } from '../../styles/tokens';
import { KeyboardAvoider, Stack } from '../ui';
import { PullToRefresh } from './PullToRefresh';
import { StackHeader } from './StackHeader';
import { TabHeader } from './TabHeader';
import { Toast } from './Toast';

/**
 * The frame of every screen. A tab gets the group switcher; any other gets `title`, a back button
 * and `action`. `footer` stays above the keyboard. With `list`, FlatList's props, the children
 * become that list's header.
 */
export function Page({
  title,
  action,
  onBack,
  footer,
  list,
  scrollRef,
  refreshable = true,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh();
  const isTab = useContext(NavigationContext).getState().type === 'tab';
  const homeBar = isTab ? 0 : insets.bottom;
  const paddingBottom = footer ? SPACE.lg : SPACE.xl + homeBar;

  const scrolling = {
    ref: scrollRef,
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom }],
    refreshControl: refreshable ? <PullToRefresh {...refresh} /> : undefined,
  };

  return (
    <KeyboardAvoider style={[styles.page, { paddingTop: insets.top }]}>
      {isTab ? <TabHeader /> : <StackHeader title={title} action={action} onBack={onBack} />}
      {list ? (
        <FlatList {...scrolling} ListHeaderComponent={<Stack>{children}</Stack>} {...list} />
      ) : (
        <ScrollView {...scrolling}>
          <Stack>{children}</Stack>
        </ScrollView>
      )}
      <Toast bottomInset={footer ? 0 : homeBar} />
      {footer && (
        <View style={[styles.footer, { paddingBottom: homeBar }]}>
          <Stack gap="sm" style={styles.footerContent}>
            {footer}
          </Stack>
        </View>
      )}
    </KeyboardAvoider>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  footer: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.line },
  footerContent: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
