import { StyleSheet } from 'react-native';
import { useClaimDecisions } from '../../hooks/players/useClaimDecisions';
import { useGroup } from '../../hooks/useGroup';
import { SPACE } from '../../styles/tokens';
import { textRoom } from '../../styles/typeScale';
import { countText, matchesText } from '../../utils/numberText';
import { Button, Card, IconButton, Pill, Row, Section, Stack, Text } from '../ui';

function Claim({ claim, isBusy, onApprove, onDecline }) {
  const { member, guest, hasRival } = claim;
  return (
    <Row wrap style={styles.claim}>
      <Stack gap="none" style={styles.names}>
        <Text strong>{member.label}</Text>
        <Text kind="small" tone="muted">
          Claims {guest.displayName} · {matchesText(guest.matchCount)}
        </Text>
        {hasRival && (
          <Row>
            <Pill tone="loss" label="Claimed twice" />
          </Row>
        )}
      </Stack>
      <Row gap="xs">
        <Button
          kind="secondary"
          label="Approve"
          accessibilityLabel={`Approve ${member.label}`}
          disabled={isBusy}
          onPress={() => onApprove(claim)}
        />
        <IconButton
          icon="close"
          tone="muted"
          label={`Decline ${member.label}`}
          onPress={() => isBusy || onDecline(claim)}
        />
      </Row>
    </Row>
  );
}

/** For admins: the members who say that they are one of the guests. */
export function ClaimsToApprove() {
  const { isAdmin } = useGroup();
  const { claims, approve, approveAll, decline, isBusy } = useClaimDecisions();
  if (!isAdmin || claims.length === 0) return null;
  return (
    <Section
      title={`${countText(claims.length, 'claim')} to approve`}
      action={approveAll && { label: 'Approve all', disabled: isBusy, onPress: approveAll }}
    >
      <Card>
        {claims.map((claim) => (
          <Claim
            key={claim.member.id}
            claim={claim}
            isBusy={isBusy}
            onApprove={approve}
            onDecline={decline}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  claim: { paddingVertical: SPACE.xs },
  // With less room than this, the buttons go underneath.
  names: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(150) },
});
