import { playerCountText, spacedCode } from '@doubles/rules';
import { Hero, Row, Text } from '../ui';

/** The group behind a code. `group` is undefined until the server has named it. */
export function InvitationPreview({ code, group }) {
  return (
    <Hero eyebrow="You’re invited to" title={group?.name ?? 'A doubles group'}>
      <Row spread wrap>
        <Text kind="small" tone="heroMuted">
          {group?.playerCount ? playerCountText(group.playerCount) : 'Invitation code'}
        </Text>
        <Text tone="ball" strong selectable>
          {spacedCode(code)}
        </Text>
      </Row>
    </Hero>
  );
}
