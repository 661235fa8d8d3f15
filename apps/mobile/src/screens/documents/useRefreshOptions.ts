import { useQueryClient } from '@tanstack/react-query';

import { showRequestError } from '@/components/RequestError';

/** Returns mutation options that show a failure, and reload the list whatever the outcome. */
export function useRefreshOptions(list: 'documents' | 'customerLinks') {
  const queryClient = useQueryClient();

  return {
    onError: showRequestError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: [list] }),
  };
}
