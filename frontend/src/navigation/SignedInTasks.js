import { useEffect } from 'react';
import { useGroups } from '../hooks/groups/queries';
import { usePrefetchedGroup } from '../hooks/groups/usePrefetchedGroup';
import { useAttendanceUpload } from '../hooks/attendance/useAttendanceUpload';
import { useGroup } from '../hooks/useGroup';
import { askToKeepStorage } from '../services/device/browserStorage';
import { useMe } from '../store/account';
import { watchConsent } from '../store/analytics';
import { holdLink } from '../store/onboarding';
import { dropOtherGroups } from '../cache/groups';
import { startSendingPending } from '../store/pending/sender';
import { loadLazyScreens } from './lazyScreen';

const POLL_MS = 15_000;
const AFTER_FIRST_SCREEN_MS = 3000;

/** The work that goes on behind the screens while someone is signed in. It draws nothing. */
export function SignedInTasks() {
  const userId = useMe()?.id;
  const { data: groups, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useGroups(POLL_MS);
  usePrefetchedGroup(useGroup()?.id);
  useAttendanceUpload();

  // In an effect, because a screen still showing a lost group would fetch it again.
  useEffect(() => groups && dropOtherGroups(groups), [groups]);
  useEffect(() => startSendingPending(userId), [userId]);
  useEffect(() => {
    // The sign-in holds, so a link that was opened has no more need to outlive it.
    if (isFetchedAfterMount && isSuccess) holdLink(null);
  }, [isFetchedAfterMount, isSuccess, dataUpdatedAt]);
  useEffect(() => askToKeepStorage(), []);
  useEffect(() => watchConsent(), [userId]);
  useEffect(() => {
    // Fetched ahead, so that they open at a court with no signal. Opening one tries again.
    const timer = setTimeout(() => loadLazyScreens().catch(() => {}), AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);

  return null;
}
