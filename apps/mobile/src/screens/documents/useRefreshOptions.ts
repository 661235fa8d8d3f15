import { useQueryClient } from '@tanstack/react-query';

import { translateRequestError } from '@/api/translateRequestError';
import { showToast } from '@/components/Toast';

/** Returns mutation options that show a failure, and reload the list whatever the outcome. */
export function useRefreshOptions(list: 'documents' | 'customerLinks') {
  const queryClient = useQueryClient();

  return {
    onError: (error: Error) => showToast(translateRequestError(error), 'error'),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [list] }),
  };
}
