import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MAX_NAME_LENGTH } from '@tiedown/domain';
import { useDebounce } from 'use-debounce';

import { isConnectionError } from '@/api/ApiError';
import { searchAddresses } from '@/api/geoRequests';
import { useApi } from '@/hooks/useApi';

const DEBOUNCE_MS = 200;

/** Searches as the user types. `results` is undefined until the first answer. */
export function useAddressSearch(text: string) {
  const api = useApi();
  const typedQuery = text.slice(0, MAX_NAME_LENGTH);
  const [query] = useDebounce(typedQuery, DEBOUNCE_MS);

  const { data, error, isError, isPlaceholderData, refetch } = useQuery({
    queryKey: ['geo', 'search', query],
    queryFn: ({ signal }) => searchAddresses(api, query, signal),
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });

  // An approximate match repeats the searched text, so an outdated one would save half an address.
  const isOutdated = isPlaceholderData || query !== typedQuery;
  const results = isOutdated ? data?.filter((result) => result.matchedArea === null) : data;

  return {
    results: isOutdated && results?.length === 0 ? undefined : results,
    isUnreachable: isError,
    isOffline: isConnectionError(error),
    retrySearch: () => refetch(),
  };
}
