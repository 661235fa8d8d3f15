import { useQuery } from '@tanstack/react-query';
import { canDispatch, type FailedEmail } from '@tiedown/domain';

import { fetchFailedEmails } from '@/api/documentRequests';
import { useApi } from '@/hooks/useApi';
import { useCurrentUser } from '@/hooks/useCurrentUser';

const POLL_INTERVAL_MS = 60_000;

/** Returns undefined for a driver, and until the server has answered. */
export function useFailedEmails(): FailedEmail[] | undefined {
  const api = useApi();
  const { role } = useCurrentUser();

  return useQuery({
    // Under 'documents', so that a retry or a new version reloads it.
    queryKey: ['documents', 'failedEmails'],
    queryFn: () => fetchFailedEmails(api),
    enabled: canDispatch(role),
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}
