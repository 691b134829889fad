import { INVITE_LENGTH, readInviteCode } from '@doubles/rules';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { InvitationPreview } from '../../components/groups/InvitationPreview';
import { OpenInApp } from '../../components/groups/OpenInApp';
import { Page } from '../../components/layout/Page';
import { Button, Notice, Text, TextField } from '../../components/ui';
import { useInvitationPreview } from '../../hooks/groups/queries';
import { goHome } from '../../utils/goHome';
import { userError, errorMessageOf } from '../../services/api/client';
import { joinGroup } from '../../services/api/groups';
import { currentUserId } from '../../store/account';
import { track } from '../../store/analytics';
import { holdInvitation } from '../../store/onboarding';
import { enterGroup } from '../../cache/groups';
import { showToast } from '../../store/overlay';

function JoinForm({ linked, navigation }) {
  const [text, setText] = useState(linked);
  const { code, hint } = readInviteCode(text);
  const preview = useInvitationPreview(code);

  const join = useMutation({
    async mutationFn() {
      if (!code)
        throw userError(
          hint ?? `A code has ${INVITE_LENGTH} characters. Type them all, or paste the link.`,
        );
      const { group, alreadyMember } = await joinGroup(code);
      await enterGroup(group);
      if (!alreadyMember) track('group_joined', linked && text === linked ? 'link' : 'code');
      goHome(navigation);
      showToast(alreadyMember ? `You’re already in ${group.name}.` : `Welcome to ${group.name}.`);
    },
  });

  const unknown = [preview.error, join.error].find((error) => error?.status === 404);
  const isGoodLink = Boolean(code) && text === linked && !unknown;
  const submit = () => join.isPending || join.mutate();

  return (
    <Page
      title="Join a group"
      refreshable={false}
      footer={
        <Button
          label={preview.data && !unknown ? `Join ${preview.data.name}` : 'Join group'}
          isBusy={join.isPending}
          onPress={submit}
        />
      }
    >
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
          error={unknown?.message ?? hint}
          onChange={(typed) => {
            setText(typed);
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
          <Notice isProblem text={join.error && !hint && errorMessageOf(join.error)} />
        </>
      )}
      {isGoodLink && <OpenInApp code={code} />}
    </Page>
  );
}

export function JoinGroupScreen({ navigation, route }) {
  const linked = route.params?.code ?? '';

  useEffect(() => {
    holdInvitation(readInviteCode(linked).code ?? null);
    // Kept if the screen closes only because the token had expired.
    return () => {
      if (currentUserId()) holdInvitation(null);
    };
  }, [linked]);

  return <JoinForm key={linked} linked={linked} navigation={navigation} />;
}
