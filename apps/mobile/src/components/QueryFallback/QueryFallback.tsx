import type { UseQueryResult } from '@tanstack/react-query';

import { isConnectionError } from '@/api/ApiError';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonList } from '@/components/Skeleton';

/** Stands in for a screen's content while `query` has no data: a skeleton, or the cause and Retry. */
export function QueryFallback({ query }: { query: UseQueryResult }) {
  const { error, refetch } = query;
  if (!error) return <SkeletonList rowCount={3} />;

  return (
    <ErrorState variant={isConnectionError(error) ? 'offline' : 'unavailable'} onRetry={refetch} />
  );
}
