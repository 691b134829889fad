import { INCOMPLETE_LINK, readInviteCode } from '@doubles/rules';
import { useInvitationPreview } from '../../hooks/onboarding/useInvitationPreview';
import { holdInvitation } from '../../store/onboarding';
import { InvitationPreview } from '../groups/InvitationPreview';
import { Notice, Text } from '../ui';

const DISMISS = { label: 'Dismiss', onPress: () => holdInvitation(null) };

/** On Welcome: the group that a link leads to, or why it leads to none. */
export function HeldInvitation({ invitation }) {
  const { code } = readInviteCode(invitation);
  const { data, error } = useInvitationPreview(code);
  if (!code) return <Notice isProblem {...INCOMPLETE_LINK} action={DISMISS} />;
  if (error?.status === 404) {
    return (
      <Notice
        isProblem
        title={error.message}
        text="This invitation has ended. Ask the group’s admin for a new one. You can still sign in."
        action={DISMISS}
      />
    );
  }
  return (
    <>
      <InvitationPreview code={code} group={data} />
      <Text tone="muted" centred>
        Sign in with your email to join. There is no password, and nothing to install.
      </Text>
    </>
  );
}
