import { QueryClient } from '@tanstack/react-query';

/**
 * Creates the cache for online calls. A request is always attempted, because network flags can be
 * wrong, and a failure is shown at once, because each screen offers its own retry.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      // A mutation's variables can hold a password, so none is kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
