import { errorMessageOf } from '../../utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/**
 * Draws `children(data)` from whatever a query has, even after a failed refresh. With nothing, it
 * shows a skeleton or the failure; `missing` stands in when the server says that the thing is gone.
 */
export function QueryView({ query, blocks, missing, children }) {
  if (missing && query.error?.status === 404) return missing;
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Skeleton blocks={blocks} />;
  return (
    <EmptyState title="Couldn’t load this" text={errorMessageOf(query.error)}>
      <Button kind="secondary" icon="renew" label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}
