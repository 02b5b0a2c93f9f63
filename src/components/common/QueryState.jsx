import { isRefusal } from '../../api/errors';
import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';

/**
 * Renders `children(data)` for fresh or cached data; otherwise the error with a retry, or the
 * skeleton. Cached data is not shown once the server has refused access to it.
 */
export default function QueryState({
  query,
  skeleton = <ListSkeleton />,
  children,
}) {
  if (query.currentData !== undefined && !isRefusal(query.error)) {
    return children(query.currentData);
  }
  return query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
