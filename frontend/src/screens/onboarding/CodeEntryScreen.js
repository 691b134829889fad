import { SIGN_IN_CODE_LENGTH, tidySignInCode } from '@doubles/rules';
import { useEffect, useState } from 'react';
import { Page } from '../../components/layout/Page';
import { Button, Notice, Text, TextField } from '../../components/ui';
import { useResendCode, useSignIn } from '../../hooks/onboarding/queries';
import { leaveCodeEntry, resumeCodeEntry, useOnboarding } from '../../store/onboarding';

const NEEDS_NEW_CODE = ['CODE_LOCKED', 'CODE_EXPIRED'];

/** The whole of a pasted subject line works too. */
function codeIn(text) {
  const pattern = new RegExp(`(?:^|\\D)(\\d{${SIGN_IN_CODE_LENGTH}})(?!\\d)`);
  return (pattern.exec(text) ?? pattern.exec(tidySignInCode(text)))?.[1];
}

export function CodeEntryScreen({ navigation }) {
  const [email] = useState(() => useOnboarding.getState().awaitedCode?.email);
  const [code, setCode] = useState('');
  const verify = useSignIn();
  const resend = useResendCode(email, () => {
    setCode('');
    verify.reset();
  });
  const needsNewCode =
    NEEDS_NEW_CODE.includes(verify.error?.code) || verify.error?.details?.attemptsLeft === 0;
  const submit = (typed) => verify.isPending || verify.mutate({ email, code: typed });

  useEffect(() => {
    if (!email) navigation.popTo('Welcome');
    // The browser's Forward button leads here too.
    resumeCodeEntry();
    return navigation.addListener('beforeRemove', leaveCodeEntry);
  }, [email, navigation]);

  function onChange(text) {
    const complete = codeIn(text);
    setCode(complete ?? text);
    if (complete && complete !== code) submit(complete);
  }

  return (
    <Page title="Check your email" refreshable={false} onBack={() => navigation.popTo('Welcome')}>
      <Text tone="muted">
        We sent a {SIGN_IN_CODE_LENGTH}-digit code to <Text strong>{email}</Text>. It works for 10
        minutes.
      </Text>
      <TextField
        isCode
        label="Sign-in code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={verify.problem}
        onChange={onChange}
        onSubmit={() => submit(code)}
      />
      {!needsNewCode && (
        <Button label="Sign in" isBusy={verify.isPending} onPress={() => submit(code)} />
      )}
      <Button
        kind={needsNewCode ? 'primary' : 'link'}
        label="Send a new code"
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
      <Notice isProblem text={resend.problem} />
      <Notice
        text={
          resend.isSuccess &&
          verify.isIdle &&
          'A new code is on its way. Earlier ones no longer work.'
        }
      />
    </Page>
  );
}
