import { hasScore } from '../../utils/matchDraft';
import { confirm } from '../../store/overlay';
import { Page } from '../layout/Page';
import { Button, Text } from '../ui';
import { LineUp } from './LineUp';
import { MatchOptions } from './MatchOptions';
import { OutcomeLine } from './OutcomeLine';
import { SetList } from './SetList';

/** The page for recording or editing, around a `useMatchForm`. `children` go above the fields. */
export function MatchForm({ title, form, original, isNew, children }) {
  const { draft, change } = form;

  async function startAgain() {
    const question = {
      title: 'Start again?',
      message: 'What you have entered here will be cleared.',
      confirmLabel: 'Start again',
      destructive: true,
    };
    if (!hasScore(draft) || (await confirm(question))) form.startAgain();
  }

  const footer = (
    <>
      {form.problem ? (
        <Text kind="small" tone="loss" strong role="alert">
          {form.problem}
        </Text>
      ) : (
        <OutcomeLine draft={draft} original={original} />
      )}
      <Button
        label={original ? 'Save changes' : 'Save match'}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Page
      title={title}
      refreshable={false}
      action={!form.isFresh && { label: 'Reset', onPress: startAgain }}
      footer={footer}
    >
      {children}
      <MatchOptions draft={draft} seasons={form.seasons} isNew={isNew} change={change} />
      <LineUp draft={draft} change={change} />
      <SetList draft={draft} change={change} />
    </Page>
  );
}
