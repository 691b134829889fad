import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { turnAnalyticsOff, useIsMeasured } from '../../store/analytics';
import { themedStyles } from '../../styles/scheme';
import { RADIUS } from '../../styles/tokens';
import { Card, ListItem } from '../ui';
import { promptForConsent } from './promptForConsent';

const TITLE = 'Analytics and marketing measurement';

export function AnalyticsSetting() {
  const styles = useStyles();
  const isMeasured = useIsMeasured();
  const ask = useAction('Couldn’t turn analytics on', promptForConsent);
  const isOn = isMeasured || ask.isBusy;

  // The whole row is the switch: the platform's own is too small for a thumb in a browser.
  return (
    <Card list>
      <ListItem
        icon="analytics"
        title={TITLE}
        detail={isMeasured ? 'On. Sent only to your club’s server.' : 'Off. Nothing is sent.'}
        accessibilityLabel={TITLE}
        role="switch"
        aria-checked={isOn}
        disabled={ask.isBusy}
        onPress={isMeasured ? turnAnalyticsOff : ask.run}
      >
        <View style={[styles.track, isOn && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </ListItem>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: palette.muted },
  on: { alignItems: 'flex-end', backgroundColor: palette.action },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: palette.card },
}));
