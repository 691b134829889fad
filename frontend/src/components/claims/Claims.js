import { ClaimsToApprove } from './ClaimsToApprove';
import { MyClaim } from './MyClaim';

/** Whatever the Clubhouse has to say about claims, which is usually nothing. */
export const Claims = () => (
  <>
    <MyClaim />
    <ClaimsToApprove />
  </>
);
