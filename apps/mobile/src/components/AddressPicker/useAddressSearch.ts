import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { geoSearchResponseSchema, MAX_NAME_LENGTH } from '@tiedown/domain';
import { useDebounce } from 'use-debounce';

import { useApi } from '@/hooks/useApi';

const DEBOUNCE_MS = 200;

/** Searches as the user types. `results` is undefined until the first answer. */
export function useAddressSearch(text: string) {
  const api = useApi();
  const [query] = useDebounce(text.slice(0, MAX_NAME_LENGTH), DEBOUNCE_MS);

  const { data, isError, isPlaceholderData, refetch } = useQuery({
    queryKey: ['geo', 'search', query],
    queryFn: async ({ signal }) => {
      const response = await api.get('/geo/search', { params: { q: query }, signal });
      return geoSearchResponseSchema.parse(response.data);
    },
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });

  // An approximate match repeats the searched text, so an outdated one would save half an address.
  const isOutdated = isPlaceholderData || query !== text.slice(0, MAX_NAME_LENGTH);
  const results = isOutdated ? data?.filter((result) => result.matchedArea === null) : data;

  return {
    results: isOutdated && results?.length === 0 ? undefined : results,
    isUnreachable: isError,
    retrySearch: () => refetch(),
  };
}
