import { INCOMPLETE_LINK, INVITE_LENGTH, readInviteCode } from '@doubles/rules';
import { useEffect, useEffectEvent, useState } from 'react';
import { InvitationPreview } from '../../components/groups/InvitationPreview';
import { OpenInApp } from '../../components/groups/OpenInApp';
import { Page } from '../../components/layout/Page';
import { Button, Notice, Text, TextField } from '../../components/ui';
import { useJoinGroup } from '../../hooks/onboarding/queries';
import { useInvitationPreview } from '../../hooks/onboarding/useInvitationPreview';
import { currentUserId } from '../../store/account';
import { track } from '../../store/analytics';
import { holdInvitation } from '../../store/onboarding';
import { showToast } from '../../store/overlay';
import { goHome } from '../../utils/goHome';

const TOO_SHORT = `A code has ${INVITE_LENGTH} characters. Type them all, or paste the link.`;

function JoinForm({ linked, navigation }) {
  const [text, setText] = useState(linked);
  const [wasSubmitted, setSubmitted] = useState(false);
  const { code, hint } = readInviteCode(text);
  const isFromLink = Boolean(linked) && text === linked;
  const preview = useInvitationPreview(code);

  const join = useJoinGroup(({ group, alreadyMember, nextScreen }) => {
    if (!alreadyMember) track('group_joined', isFromLink ? 'link' : 'code');
    goHome(navigation, nextScreen);
    showToast(alreadyMember ? `You’re already in ${group.name}.` : `Welcome to ${group.name}.`);
  });

  const unknown = [preview.error, join.error].find((error) => error?.status === 404);
  const isGoodLink = isFromLink && Boolean(code) && !unknown;
  const isMember = Boolean(preview.data?.groupId) && !unknown;

  function submit() {
    setSubmitted(true);
    if (code && !join.isPending) join.mutate({ code, isMember });
  }

  const switchToGroup = useEffectEvent(() => join.mutate({ code, isMember }));
  useEffect(() => {
    if (isGoodLink && isMember) switchToGroup();
  }, [isGoodLink, isMember]);

  useEffect(() => {
    // A good link is kept for the next visit, and for after a sign-in that has ended meanwhile.
    holdInvitation(isGoodLink ? code : null);
    return () => {
      if (currentUserId()) holdInvitation(null);
    };
  }, [isGoodLink, code]);

  const named = !unknown && preview.data?.name;
  return (
    <Page
      title="Join a group"
      refreshable={false}
      footer={
        <Button
          label={named ? `${isMember ? 'Switch to' : 'Join'} ${named}` : 'Join group'}
          isBusy={join.isPending}
          onPress={submit}
        />
      }
    >
      {isFromLink && !code && <Notice isProblem {...INCOMPLETE_LINK} />}
      {!isGoodLink && (
        <TextField
          isCode={text.length < 2 * INVITE_LENGTH}
          label="Invitation code"
          hint="Type the code, or paste the link or the whole message."
          autoFocus={!linked}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          value={text}
          error={unknown?.message ?? hint ?? (wasSubmitted && !code ? TOO_SHORT : undefined)}
          onChange={(typed) => {
            setText(typed);
            setSubmitted(false);
            join.reset();
          }}
          onSubmit={submit}
        />
      )}
      {unknown ? (
        <Text kind="small" tone="muted">
          Check each character. If the group has a new code, ask one of its admins for it.
        </Text>
      ) : (
        <>
          {(isGoodLink || preview.data) && <InvitationPreview code={code} group={preview.data} />}
          <Notice isProblem text={join.problem} />
        </>
      )}
      {isGoodLink && <OpenInApp code={code} />}
    </Page>
  );
}

export function JoinGroupScreen({ navigation, route }) {
  const linked = route.params?.code ?? '';
  return <JoinForm key={linked} linked={linked} navigation={navigation} />;
}
