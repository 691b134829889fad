import { EmptyState } from '../ui';

export const MissingMatch = () => (
  <EmptyState
    title="Match not found"
    text="It has been deleted, or it belongs to another of your groups."
  />
);
