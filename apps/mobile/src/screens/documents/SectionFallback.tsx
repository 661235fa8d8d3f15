import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonList } from '@/components/Skeleton';
import { useSyncStatus } from '@/hooks/useSyncStatus';

interface SectionFallbackProps {
  section: 'documents' | 'links';
  query: UseQueryResult;
  /** True if the section is all that its screen shows. */
  isFullScreen?: boolean;
}

/** Stands in for one section of a screen while `query` has no data. */
export function SectionFallback({ section, query, isFullScreen }: SectionFallbackProps) {
  const { t } = useTranslation('documents');
  const { isOnline } = useSyncStatus();

  // Each poll clears `error`, which would bring the skeleton back.
  if (query.errorUpdateCount === 0) {
    return (
      <Card isPadded={false}>
        <SkeletonList rowCount={isFullScreen ? 3 : 1} />
      </Card>
    );
  }

  if (isFullScreen) {
    return <ErrorState variant={isOnline ? 'unavailable' : 'offline'} onRetry={query.refetch} />;
  }

  return (
    <Banner
      isInline
      tone="neutral"
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      message={t(`${section}.${isOnline ? 'unavailable' : 'offline'}`)}
      onPress={() => query.refetch()}
    />
  );
}
