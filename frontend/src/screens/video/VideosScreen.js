import { Page } from '../../components/layout/Page';
import { EmptyState, QueryView, Section } from '../../components/ui';
import { ClipForm } from '../../components/video/ClipForm';
import { NeedsConnection } from '../../components/video/NeedsConnection';
import { ReviewCard } from '../../components/video/ReviewCard';
import { useVideos } from '../../hooks/videos/queries';
import { useUploadPercent } from '../../hooks/videos/useClipUpload';

export function VideosScreen({ navigation }) {
  const videos = useVideos();
  const isUploading = useUploadPercent() !== null;
  const open = ({ id }) => navigation.navigate('Video', { videoId: id });
  const list = {
    data: videos.data ?? [],
    renderItem: ({ item }) => <ReviewCard review={item} onPress={() => open(item)} />,
    ListEmptyComponent: isUploading ? null : (
      <QueryView query={videos}>
        {() => <EmptyState title="No reviews yet" text="Choose a clip to get your first." />}
      </QueryView>
    ),
  };
  return (
    <Page title="Video review" list={list}>
      <NeedsConnection />
      <ClipForm onUploaded={open} />
      {list.data.length > 0 && <Section title="Your reviews" />}
    </Page>
  );
}
