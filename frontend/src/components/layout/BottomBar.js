import { View } from 'react-native';
import { useGroup } from '../../hooks/useGroup';
import { themedStyles } from '../../styles/scheme';
import { COLUMN, RADIUS, SPACE } from '../../styles/tokens';
import { Icon, Touchable, Text } from '../ui';

export function BottomBar({ tabs, state, navigation, insets }) {
  const styles = useStyles();
  const hasGroup = Boolean(useGroup());

  return (
    <View style={[styles.layer, hasGroup && styles.raised]}>
      {hasGroup && (
        <View style={styles.recordRow}>
          <Touchable
            label="Record match"
            onPress={() => navigation.navigate('RecordMatch')}
            style={styles.record}
          >
            <Icon name="add" size={28} tone="hero" />
          </Touchable>
        </View>
      )}
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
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
                <Icon name={icon} size={22} tone={tone} />
                <Text
                  kind="caption"
                  tone={tone}
                  strong={isOn}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                  style={styles.name}
                >
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const RECORD_SIZE = 56;
const RECORD_ROW = RECORD_SIZE + SPACE.md;

const useStyles = themedStyles((palette) => ({
  layer: { pointerEvents: 'box-none' },
  // Reaches up over the screen, so that the floating button is within its bounds.
  raised: { marginTop: -RECORD_ROW },
  recordRow: {
    ...COLUMN,
    height: RECORD_ROW,
    paddingRight: SPACE.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  record: {
    width: RECORD_SIZE,
    height: RECORD_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.ball,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)',
  },
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.line },
  tabs: { ...COLUMN, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', gap: 3 },
  // Five names share one line, so they keep to the size that the systems' own tab bars use.
  name: { fontSize: 12, lineHeight: 16 },
}));
