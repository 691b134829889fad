import { Page } from '../../components/layout/Page';
import { Button, EmptyState, QueryView, Text } from '../../components/ui';
import { ClipPlayer } from '../../components/video/ClipPlayer';
import { NeedsConnection } from '../../components/video/NeedsConnection';
import { ReviewOutcome } from '../../components/video/ReviewOutcome';
import { useDeleteVideo, useVideo } from '../../hooks/videos/queries';
import { confirm } from '../../store/overlay';
import { secondsText, strokeText } from '../../utils/clipText';
import { momentText } from '../../utils/dayText';

const DELETE_QUESTION = {
  title: 'Delete this review?',
  message: 'Its feedback and the uploaded clip go for good. The clip on your device stays.',
  confirmLabel: 'Delete',
  destructive: true,
};

export function VideoReviewScreen({ navigation, route }) {
  const { videoId } = route.params;
  const query = useVideo(videoId);
  const toList = () => navigation.popTo('Videos');
  const removal = useDeleteVideo(videoId);
  const remove = async () =>
    (await confirm(DELETE_QUESTION)) && removal.run(undefined, { onSuccess: toList });

  const missing = (
    <EmptyState title="Review not found" text="It may have been deleted.">
      <Button kind="secondary" label="Your reviews" onPress={toList} />
    </EmptyState>
  );

  return (
    <Page title={query.data ? strokeText(query.data.stroke) : 'Video review'}>
      <NeedsConnection />
      <QueryView query={query} missing={missing}>
        {(review) => (
          <>
            <ClipPlayer mediaUrl={review.mediaUrl} />
            <Text kind="small" tone="muted">
              {momentText(review.createdAt)} · {secondsText(review.seconds)}
            </Text>
            <ReviewOutcome review={review} />
            <Button
              kind="danger"
              icon="delete"
              label="Delete review"
              isBusy={removal.isBusy}
              onPress={remove}
            />
          </>
        )}
      </QueryView>
    </Page>
  );
}
