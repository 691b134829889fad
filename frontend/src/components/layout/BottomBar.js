import { View } from 'react-native';
import { useGroup } from '../../hooks/useGroup';
import { themedStyles } from '../../styles/scheme';
import { COLUMN, RADIUS, SPACE, TOUCH } from '../../styles/tokens';
import { useIsRoomy } from '../../styles/typeScale';
import { Icon, Touchable, Text } from '../ui';

/** The tabs, and beside them the "+", where a thumb reaches it and it hides nothing. */
export function BottomBar({ tabs, state, navigation, insets }) {
  const styles = useStyles();
  const hasGroup = Boolean(useGroup());
  const isRoomy = useIsRoomy();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.row}>
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ name, icon }, index) => {
            const isOn = index === state.index;
            const tone = isOn ? 'action' : 'muted';
            return (
              <Touchable
                key={name}
                role="tab"
                label={name}
                aria-selected={isOn}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <View style={[styles.icon, isOn && styles.on]}>
                  <Icon name={icon} size={21} tone={tone} />
                </View>
                <Text
                  kind="caption"
                  tone={tone}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                  style={[styles.name, !isRoomy && styles.smallName]}
                >
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </View>
        {hasGroup && (
          <Touchable
            label="Record match"
            onPress={() => navigation.navigate('RecordMatch')}
            style={styles.record}
          >
            <Icon name="add" size={26} tone="hero" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const RECORD_SIZE = 48;

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.line },
  row: { ...COLUMN, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs },
  tabs: { flex: 1, flexDirection: 'row' },
  // Each is as wide as its name needs, so that all five fit beside the button on a small phone.
  tab: { flexGrow: 1, flexShrink: 1, minHeight: 60, alignItems: 'center', gap: 2 },
  icon: { width: TOUCH, paddingVertical: 3, alignItems: 'center', borderRadius: RADIUS.round },
  on: { backgroundColor: palette.highlight },
  name: { fontSize: 11, lineHeight: 15 },
  smallName: { fontSize: 10 },
  record: {
    width: RECORD_SIZE,
    height: RECORD_SIZE,
    marginHorizontal: SPACE.xs,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.ball,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
  },
}));
