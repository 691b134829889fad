import { useOlderServerWarning } from '../../hooks/account/queries';
import { IS_STORAGE_AT_RISK } from '../../services/device/browserStorage';
import { Notice } from '../ui';
import { HomeScreenOffer } from './HomeScreenOffer';

/** What the player should know about this copy of the app. Usually nothing. */
export function DeviceNotices() {
  return (
    <>
      <Notice {...useOlderServerWarning()} />
      {IS_STORAGE_AT_RISK && <HomeScreenOffer />}
    </>
  );
}
