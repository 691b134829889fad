import { codeRequestInput } from '@doubles/rules';
import { useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WelcomeArtwork, WelcomeSlides } from '../../components/onboarding/WelcomeSlides';
import { InvitationPreview } from '../../components/groups/InvitationPreview';
import { OpenInApp } from '../../components/groups/OpenInApp';
import { Button, Notice, Stack, Text, TextField } from '../../components/ui';
import { useInvitationPreview } from '../../hooks/groups/queries';
import { useForm } from '../../hooks/useForm';
import { sendSignInCode, useOnboarding } from '../../store/onboarding';
import { themedStyles } from '../../styles/scheme';
import { COLUMN, SPACE } from '../../styles/tokens';

function Invitation({ code }) {
  const { data, error } = useInvitationPreview(code);
  if (error?.status === 404) {
    return (
      <Notice
        isProblem
        title={error.message}
        text="This invitation has ended. Ask the group’s admin for a new one. You can still sign in."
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

export function WelcomeScreen({ navigation }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { invitation, awaitedCode } = useOnboarding();
  const form = useForm({
    schema: codeRequestInput,
    initialValues: { email: awaitedCode?.email ?? '' },
    async onSubmit({ email }) {
      await sendSignInCode(email);
      navigation.navigate('CodeEntry');
    },
  });

  useEffect(() => {
    // The app was closed while its owner went to read the email.
    const { expiresAt } = useOnboarding.getState().awaitedCode ?? {};
    if (new Date(expiresAt) > Date.now()) navigation.navigate('CodeEntry');
  }, [navigation]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {invitation ? <WelcomeArtwork /> : <WelcomeSlides />}
        <Stack
          style={[styles.form, invitation && styles.invited, { paddingBottom: SPACE.xl + bottom }]}
        >
          {invitation && <Invitation code={invitation} />}
          <TextField
            bare
            label="Email address"
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmit={form.submit}
            {...form.field('email')}
          />
          <Notice isProblem text={form.problem} />
          <Button label="Email me a code" isBusy={form.isBusy} onPress={form.submit} />
          {invitation && <OpenInApp code={invitation} />}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { ...COLUMN, flexGrow: 1 },
  form: { paddingHorizontal: SPACE.xl },
  invited: { paddingTop: SPACE.xl },
}));
