import { spacedCode } from '@doubles/rules';
import { countText } from '../../utils/numberText';
import { Hero, Row, Text } from '../ui';

/** The group behind a code. `group` is undefined until the server has named it. */
export function InvitationPreview({ code, group }) {
  return (
    <Hero eyebrow="You’re invited to" title={group?.name ?? 'A doubles group'}>
      <Row spread wrap>
        <Text kind="small" tone="heroMuted">
          {group ? countText(group.memberCount, 'member') : 'Invitation code'}
        </Text>
        <Text tone="ball" strong selectable>
          {spacedCode(code)}
        </Text>
      </Row>
    </Hero>
  );
}
