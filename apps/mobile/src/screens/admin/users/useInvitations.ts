import { useQuery } from '@tanstack/react-query';

import { fetchInvitations } from '@/api/adminRequests';
import { useApi } from '@/hooks/useApi';

export const INVITATIONS_QUERY_KEY = ['invitations'];

export function useInvitations() {
  const api = useApi();

  return useQuery({ queryKey: INVITATIONS_QUERY_KEY, queryFn: () => fetchInvitations(api) });
}
