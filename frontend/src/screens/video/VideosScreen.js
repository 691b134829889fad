import { Page } from '../../components/layout/Page';
import { EmptyState, Loaded, Section } from '../../components/ui';
import { ClipForm } from '../../components/video/ClipForm';
import { NeedsConnection } from '../../components/video/NeedsConnection';
import { ReviewCard } from '../../components/video/ReviewCard';
import { useVideos } from '../../hooks/queries/useVideos';

export function VideosScreen({ navigation }) {
  const videos = useVideos();
  const open = ({ id }) => navigation.navigate('Video', { videoId: id });
  const list = {
    data: videos.data ?? [],
    renderItem: ({ item }) => <ReviewCard review={item} onPress={() => open(item)} />,
    ListEmptyComponent: (
      <Loaded query={videos}>
        {() => <EmptyState title="No reviews yet" text="Choose a clip to get your first." />}
      </Loaded>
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
