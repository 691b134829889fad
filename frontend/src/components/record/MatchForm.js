import { useGroup } from '../../hooks/useGroup';
import { confirm } from '../../store/overlay';
import { hasScore } from '../../utils/matchDraft';
import { Page } from '../layout/Page';
import { Row, Text } from '../ui';
import { EarlierResults } from './EarlierResults';
import { LineUp } from './LineUp';
import { MatchOptions } from './MatchOptions';
import { OutcomeLine } from './OutcomeLine';
import { RoundNotice } from './RoundNotice';
import { SetList } from './SetList';

/**
 * The page for recording or editing, around a `useMatchForm`. `children` go above the fields, and
 * `buttons` at the foot. `clientId` is that of the match in the form.
 */
export function MatchForm({
  title,
  form,
  clientId,
  afterUnfinished,
  buttons,
  onReset = form.startAgain,
  children,
}) {
  const { draft, original, change } = form;

  async function reset() {
    const question = {
      title: 'Start again?',
      message: 'What you have entered here will be cleared.',
      confirmLabel: 'Start again',
      destructive: true,
    };
    if (!hasScore(draft) || (await confirm(question))) onReset();
  }

  const footer = (
    <>
      <EarlierResults draft={draft} clientId={clientId} />
      {form.problem ? (
        <Text kind="small" tone="loss" strong role="alert">
          {form.problem}
        </Text>
      ) : (
        <OutcomeLine draft={draft} original={original} />
      )}
      <Row style={EQUAL_HEIGHTS}>{buttons}</Row>
    </>
  );

  return (
    <Page
      title={title}
      refreshable={false}
      action={!form.isFresh && { label: 'Reset', onPress: reset }}
      footer={footer}
    >
      <Text kind="eyebrow" tone="muted" numberOfLines={1}>
        {useGroup().name}
      </Text>
      {children}
      <MatchOptions form={form} />
      <LineUp form={form} />
      <RoundNotice form={form} />
      <SetList draft={draft} afterUnfinished={afterUnfinished} change={change} />
    </Page>
  );
}

const EQUAL_HEIGHTS = { alignItems: 'stretch' };
