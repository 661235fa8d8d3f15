import { useEffect, useRef } from 'react';

import { Banner } from '@/components/Banner';
import { useSyncStatus } from '@/hooks/useSyncStatus';

interface ConnectionBannerProps {
  query: { isError: boolean; refetch: () => Promise<unknown> };
  offlineMessage: string;
  errorMessage: string;
}

/** Says why a screen shows only what the phone holds, and repeats `query` on reconnecting. */
export function ConnectionBanner({ query, offlineMessage, errorMessage }: ConnectionBannerProps) {
  const { isError, refetch } = query;
  const { hasPulled, isOnline } = useSyncStatus();
  const wasOnlineRef = useRef(isOnline);

  useEffect(() => {
    if (isOnline && !wasOnlineRef.current) void refetch();
    wasOnlineRef.current = isOnline;
  }, [isOnline, refetch]);

  // Before the first pull, the screen's error state says it.
  if (!hasPulled) return null;
  if (!isOnline) return <Banner tone="warning" icon="cloud-off-outline" message={offlineMessage} />;

  return isError ? <Banner tone="danger" message={errorMessage} onPress={() => refetch()} /> : null;
}
