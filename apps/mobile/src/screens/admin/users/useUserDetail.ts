import { useQuery } from '@tanstack/react-query';

import { fetchUserDetail } from '@/api/adminRequests';
import { useApi } from '@/hooks/useApi';

/** Never served from the cache, because a form takes its initial values from it. */
export function useUserDetail(userId: string) {
  const api = useApi();

  return useQuery({
    queryKey: ['users', userId],
    queryFn: () => fetchUserDetail(api, userId),
    gcTime: 0,
  });
}
