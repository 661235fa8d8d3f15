import type { UseQueryResult } from '@tanstack/react-query';

import { ApiError } from '@/api/ApiError';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonList } from '@/components/Skeleton';

/** Stands in for a screen's content while `query` has no data: a skeleton, or the cause and Retry. */
export function QueryFallback({ query }: { query: UseQueryResult }) {
  const { error, refetch } = query;
  if (!error) return <SkeletonList rowCount={3} />;

  const isOffline = error instanceof ApiError && error.kind !== 'response';

  return <ErrorState variant={isOffline ? 'offline' : 'unavailable'} onRetry={refetch} />;
}
