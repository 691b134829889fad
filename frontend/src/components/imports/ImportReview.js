import { useNavigation } from '@react-navigation/native';
import { useImportReview } from '../../hooks/imports/useImportReview';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { confirm, showToast } from '../../store/overlay';
import { errorMessageOf } from '../../utils/errors';
import { countText, matchesText } from '../../utils/numberText';
import { Page } from '../layout/Page';
import { Button, Notice, Skeleton } from '../ui';
import { ProgressLine } from '../video/ProgressLine';
import { FileNames } from './FileNames';
import { FirstMatches } from './FirstMatches';
import { ImportSummary } from './ImportSummary';
import { LikelyTwins } from './LikelyTwins';
import { ProblemRows } from './ProblemRows';
import { ReadingChoices } from './ReadingChoices';
import { TemplateButton } from './TemplateButton';

const QUESTIONS = { COLUMNS_UNKNOWN: 'Which columns?', DATES_AMBIGUOUS: 'Which dates?' };
const DISCARD = {
  title: 'Leave this file?',
  message: 'Your corrections will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
  destructive: true,
};

function importLabel({ added, problems }) {
  const label = `Import ${matchesText(added)}`;
  return problems.length > 0 ? `${label}, leave out ${countText(problems.length, 'row')}` : label;
}

function Footer({ review: { query, preview, importing, sentShare }, onClose }) {
  if (importing.isBusy || query.isFetching) {
    const work = importing.isBusy ? 'Adding the matches…' : 'Reading the file…';
    return sentShare > 0 && sentShare < 1 ? (
      <ProgressLine label="Sending the file" share={sentShare} />
    ) : (
      <Button label={work} isBusy />
    );
  }
  if (query.isError) return <Button icon="renew" label="Try again" onPress={query.refetch} />;
  return preview?.added > 0 ? (
    <Button label={importLabel(preview)} onPress={importing.run} />
  ) : (
    <Button kind="secondary" label="Choose another file" onPress={onClose} />
  );
}

/** What a file would add, with every guess open to correction, and the button that adds it. */
export function ImportReview({ file, onClose }) {
  const navigation = useNavigation();
  const review = useImportReview(file, showRatings);
  const { query, preview, refusal, importing } = review;
  useDiscardGuard({ isDirty: review.isCorrected, isBusy: importing.isBusy });

  function showRatings({ added }) {
    // The admin may have gone elsewhere while a long import ran.
    if (navigation.isFocused())
      navigation.popTo('Home', { screen: 'Standings', params: { view: 'ratings' } });
    showToast(`${matchesText(added)} imported.`);
  }

  async function goBack() {
    if (!review.isCorrected || (await confirm(DISCARD))) onClose();
  }

  const question = QUESTIONS[refusal?.code];
  return (
    <Page
      title="Check the import"
      refreshable={false}
      onBack={goBack}
      footer={<Footer review={review} onClose={onClose} />}
    >
      {query.isPending && <Skeleton />}
      {query.isError && <Notice isProblem text={errorMessageOf(query.error)} />}
      {refusal && (
        <Notice
          isProblem={!question}
          title={question ?? 'This can’t be imported'}
          text={refusal.message}
          action={
            !question && review.isCorrected && { label: 'Undo my choices', onPress: review.reset }
          }
        />
      )}
      {preview && (
        <>
          <ImportSummary fileName={file.name} preview={preview} />
          <LikelyTwins
            names={preview.names}
            choices={review.options.players}
            onChoose={review.setPerson}
          />
          <FirstMatches preview={preview} />
          <ProblemRows problems={preview.problems} />
          <FileNames names={preview.names} onChoose={review.setPerson} />
        </>
      )}
      <ReadingChoices review={review} />
      {(refusal ? refusal.code !== 'DATES_AMBIGUOUS' : preview?.names.length === 0) && (
        <TemplateButton />
      )}
    </Page>
  );
}
