import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { useIsOffline } from '../../store/connection';
import { themedStyles } from '../../styles/scheme';
import { RADIUS } from '../../styles/tokens';
import { mediaUrlOf } from '../../utils/mediaUrl';
import { Notice } from '../ui';

const CANNOT_PLAY =
  'This clip can’t be played here. Some browsers don’t know every phone’s format. The review doesn’t depend on it.';

function Player({ mediaUrl }) {
  const styles = useStyles();
  const player = useVideoPlayer(mediaUrlOf(mediaUrl));
  const view = useRef(null);
  const [isUnplayable, setUnplayable] = useState(false);

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => {
      // A browser that knows only the sound's format plays that, with no picture and no error.
      const isBlank = status === 'readyToPlay' && view.current?.nativeRef.current?.videoWidth === 0;
      if (status === 'error' || isBlank) setUnplayable(true);
    });
    return () => subscription.remove();
  }, [player]);

  if (isUnplayable) return <Notice icon="video" text={CANNOT_PLAY} />;
  return (
    <VideoView ref={view} player={player} playsInline contentFit="contain" style={styles.video} />
  );
}

/** With no connection there is no player, so a fresh one tries when it returns. */
export const ClipPlayer = ({ mediaUrl }) =>
  !useIsOffline() && <Player key={mediaUrl} mediaUrl={mediaUrl} />;

const useStyles = themedStyles((palette) => ({
  video: { width: '100%', height: 260, borderRadius: RADIUS.card, backgroundColor: palette.hero },
}));
