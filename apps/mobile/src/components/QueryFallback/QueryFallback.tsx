import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isConnectionError } from '@/api/ApiError';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonList } from '@/components/Skeleton';

interface QueryFallbackProps {
  query: UseQueryResult;
  /** The default is a list's. */
  skeleton?: ReactNode;
}

/** Stands in for a screen's content while `query` has no data: a skeleton, or the cause and Retry. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList rowCount={3} />,
}: QueryFallbackProps) {
  const { error, refetch } = query;
  if (!error) return skeleton;

  return (
    <ErrorState variant={isConnectionError(error) ? 'offline' : 'unavailable'} onRetry={refetch} />
  );
}
