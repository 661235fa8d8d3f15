import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

import { fetchFileStatus } from '@/api/fileRequests';
import { useApi } from '@/hooks/useApi';
import { useSyncStatus } from '@/hooks/useSyncStatus';

const NOT_UPLOADED_STATUS: number = HttpStatusCode.NotFound;

/**
 * Asks the server why an image did not load, because expo-image reports no HTTP status. A 404 means
 * that the file is still on the phone that captured it. Returns null until the server answers.
 */
export function useLoadFailureCause(fileId: string, failureCount: number) {
  const api = useApi();
  const { isOnline } = useSyncStatus();

  const { data: status, isPending } = useQuery({
    queryKey: ['fileStatus', fileId, failureCount],
    queryFn: () => fetchFileStatus(api, fileId),
    enabled: isOnline,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (!isOnline) return 'offline';
  if (isPending) return null;

  return status === NOT_UPLOADED_STATUS ? 'uploading' : 'notLoaded';
}
