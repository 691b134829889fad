import { codeRequestInput, readInviteCode } from '@doubles/rules';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useForm } from '../../hooks/useForm';
import {
  isCodeLive,
  isEnteringCode,
  resumeCodeEntry,
  sendSignInCode,
  useOnboarding,
} from '../../store/onboarding';
import { themedStyles } from '../../styles/scheme';
import { COLUMN, SPACE } from '../../styles/tokens';
import { OpenInApp } from '../groups/OpenInApp';
import { Button, KeyboardAvoider, Notice, Stack, TextField } from '../ui';
import { HeldInvitation } from './HeldInvitation';
import { WelcomeArtwork, WelcomeSlides } from './WelcomeSlides';

/** It uses no navigator, so that a browser can show it before the rest of the app has arrived. */
export function Welcome({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const onboarding = useOnboarding();
  const { invitation, link, awaitedCode } = onboarding;
  const invitedCode = invitation && readInviteCode(invitation).code;
  const form = useForm({
    schema: codeRequestInput,
    initialValues: { email: awaitedCode?.email ?? '' },
    onSubmit: ({ email }) => sendSignInCode(email),
  });

  return (
    <KeyboardAvoider style={styles.page}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {invitation ? <WelcomeArtwork /> : <WelcomeSlides />}
        <Stack
          style={[styles.form, invitation && styles.invited, { paddingBottom: SPACE.xl + bottom }]}
        >
          {invitation && <HeldInvitation invitation={invitation} />}
          <Notice icon="link" text={link && !invitation && 'Sign in, and your link will open.'} />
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
          <Button
            label="Email me a code"
            isBusy={form.isBusy || isEnteringCode(onboarding)}
            onPress={form.submit}
          />
          {awaitedCode?.isSetAside && isCodeLive(awaitedCode) && (
            <Button kind="secondary" label="Enter the code we sent" onPress={resumeCodeEntry} />
          )}
          {invitedCode && <OpenInApp code={invitedCode} />}
        </Stack>
      </ScrollView>
      {children}
    </KeyboardAvoider>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { ...COLUMN, flexGrow: 1 },
  form: { paddingHorizontal: SPACE.xl },
  invited: { paddingTop: SPACE.xl },
}));
