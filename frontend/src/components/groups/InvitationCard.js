import { spacedCode } from '@doubles/rules';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { themedStyles, usePalette } from '../../styles/scheme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Hero, Stack, Text } from '../ui';

/** `ref` gives the view to take a picture of. */
export function InvitationCard({ group, ref }) {
  const palette = usePalette();
  return (
    <View ref={ref} collapsable={false}>
      <Hero centred eyebrow="Invitation to" title={group.name}>
        <View
          accessible
          role="img"
          aria-label="QR code of the invitation link"
          style={useStyles().qr}
        >
          <QRCode
            value={group.inviteUrl}
            size={160}
            color={palette.hero}
            backgroundColor={palette.white}
          />
        </View>
        <Stack gap="xs">
          <Text kind="code" tone="ball" centred selectable testID="invite-code">
            {spacedCode(group.inviteCode)}
          </Text>
          <Text kind="small" tone="heroMuted" centred>
            Scan it, or enter the code in the app
          </Text>
        </Stack>
      </Hero>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  qr: {
    alignSelf: 'center',
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.white,
  },
}));
