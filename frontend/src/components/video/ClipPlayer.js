import { useVideoPlayer, VideoView } from 'expo-video';
import { mediaUrlOf } from '../../services/api/client';
import { themedStyles } from '../../styles/scheme';
import { RADIUS } from '../../styles/tokens';

export function ClipPlayer({ mediaUrl }) {
  const player = useVideoPlayer(mediaUrlOf(mediaUrl));
  return <VideoView player={player} playsInline contentFit="contain" style={useStyles().video} />;
}

const useStyles = themedStyles((palette) => ({
  video: { width: '100%', height: 260, borderRadius: RADIUS.card, backgroundColor: palette.hero },
}));
