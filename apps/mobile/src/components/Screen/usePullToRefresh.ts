import { useState } from 'react';

/** Returns the refresh props of a list. The spinner shows until `refresh` settles. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    void refresh?.().finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing, onRefresh: startRefresh };
}
