import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** Renders `children(data)` for a React Query result. Cached data wins over a failed refetch. */
export function QueryState({ query, skeleton = <Skeleton />, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError || query.isPaused) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return skeleton;
}
