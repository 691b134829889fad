import { useIsOffline } from '../../store/connection';
import { Notice } from '../ui';

export const NeedsConnection = () => (
  <Notice icon="offline" text={useIsOffline() && 'Video review needs a connection.'} />
);
