import { PRACTICE_NOTE } from '@doubles/rules';
import { isAnalysing, useRetryVideo } from '../../hooks/videos/queries';
import { Card, Notice, Section, Text } from '../ui';
import { ProgressLine } from './ProgressLine';

function Analysing({ progress }) {
  return (
    <Card>
      <ProgressLine
        label={progress === null ? 'Waiting its turn' : 'Analysing'}
        share={progress ?? 0}
      />
      <Text kind="small" tone="muted">
        You can leave this screen. The feedback will be here when you come back.
      </Text>
    </Card>
  );
}

function Failed({ review }) {
  const retry = useRetryVideo(review.id);
  return (
    <Notice
      isProblem
      title="Review failed"
      text={review.failureReason}
      action={{ label: 'Retry', icon: 'renew', isBusy: retry.isBusy, onPress: retry.run }}
    />
  );
}

export function ReviewOutcome({ review }) {
  if (isAnalysing(review)) return <Analysing progress={review.progress} />;
  if (review.status === 'failed') return <Failed review={review} />;
  return (
    <Section title="Feedback">
      {review.feedback.map((item) => (
        <Card key={item}>
          <Text>{item}</Text>
        </Card>
      ))}
      <Notice text={PRACTICE_NOTE} />
    </Section>
  );
}
