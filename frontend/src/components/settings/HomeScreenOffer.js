import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { usePendingCount } from '../../hooks/matches/usePending';
import { useHomeScreenOffer } from '../../store/homeScreenOffer';
import { Notice } from '../ui';

/** Made once. The Home Screen app starts with empty storage, so it waits until nothing is pending. */
export function HomeScreenOffer() {
  const [isOpen, setOpen] = useState(() => !useHomeScreenOffer.getState().wasMade);
  const isShown = usePendingCount() === 0 && isOpen;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isShown && isFocused) useHomeScreenOffer.setState({ wasMade: true });
  }, [isShown, isFocused]);

  if (!isShown) return null;
  return (
    <Notice
      icon="openApp"
      title="Keep this on your Home Screen"
      text="After a week away, Safari signs you out and erases any score not yet sent. To prevent that, tap Share, then Add to Home Screen, and sign in there."
      action={{ label: 'Got it', onPress: () => setOpen(false) }}
    />
  );
}
