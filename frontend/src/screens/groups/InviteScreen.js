import { invitationMessage, isLocalLink } from '@doubles/rules';
import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { ClaimsToApprove } from '../../components/claims/ClaimsToApprove';
import { InvitationCard } from '../../components/groups/InvitationCard';
import { MemberList } from '../../components/groups/MemberList';
import { Page } from '../../components/layout/Page';
import { sendMessage, sendPicture } from '../../components/share/send';
import { Button, Notice, Row } from '../../components/ui';
import { useGroups, useReplaceInviteCode } from '../../hooks/groups/queries';
import { useAction } from '../../hooks/useAction';
import { useGroup } from '../../hooks/useGroup';
import { copyText } from '../../services/device/clipboard';
import { captureView } from '../../services/device/pictures';
import { confirm, showToast } from '../../store/overlay';

const ARRIVALS_POLL_MS = 3000;

export function InviteScreen({ navigation }) {
  const group = useGroup();
  const card = useRef(null);
  useGroups(useIsFocused() && ARRIVALS_POLL_MS);

  const share = () => sendMessage(invitationMessage(group), 'Invitation');
  const copy = async () =>
    showToast(
      (await copyText(group.inviteCode)) ? 'Code copied.' : 'Press and hold the code to copy it.',
    );
  const sharePicture = useAction('Couldn’t share the picture', async () =>
    sendPicture(await captureView(card.current), 'invitation'),
  );
  const rotate = useAction('Couldn’t change the code', useReplaceInviteCode());

  async function confirmRotation() {
    const isSure = await confirm({
      title: 'Replace the code?',
      message:
        'The current code, link and QR code stop working at once. Everyone who has joined stays in.',
      confirmLabel: 'Replace code',
      destructive: true,
    });
    if (isSure) rotate.run();
  }

  return (
    <Page title="Invite players" action={{ label: 'Done', onPress: navigation.goBack }}>
      <InvitationCard ref={card} group={group} />
      <Button icon="share" label="Share invitation" onPress={share} />
      <Row wrap>
        <Button grow kind="secondary" icon="copy" label="Copy code" onPress={copy} />
        <Button
          grow
          kind="secondary"
          icon="renew"
          label="New code"
          isBusy={rotate.isBusy}
          onPress={confirmRotation}
        />
      </Row>
      <Button
        kind="link"
        icon="image"
        label="Share the QR card as a picture"
        isBusy={sharePicture.isBusy}
        onPress={sharePicture.run}
      />
      <Notice
        text={
          isLocalLink(group.inviteUrl) &&
          'This link works on this network only. Players need to be on the same Wi-Fi as the server.'
        }
      />
      <ClaimsToApprove />
      <MemberList newestFirst />
    </Page>
  );
}
