import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { StreetTileAddress } from '@tiedown/domain';

import { fetchImportedExtract, fetchStreetTile } from '@/api/geoRequests';

import { useApi } from './useApi';

const COVERAGE_STALE_TIME_MS = 10 * 60_000;

/** Gives the bounds of the extract that the server has imported, and loads its street tiles. */
export function useStreetTiles() {
  const api = useApi();
  const queryClient = useQueryClient();

  const { data: extract } = useQuery({
    queryKey: ['geo', 'coverage'],
    queryFn: ({ signal }) => fetchImportedExtract(api, signal),
    staleTime: COVERAGE_STALE_TIME_MS,
  });

  /** Resolves to the tile in base64, or to null if it fails: the map works without streets. */
  function loadStreetTile(address: StreetTileAddress): Promise<string | null> {
    return queryClient
      .query({
        queryKey: ['geo', extract?.id, address],
        queryFn: () => fetchStreetTile(api, address),
        staleTime: Infinity,
      })
      .catch(() => null);
  }

  return { streetBounds: extract?.bounds ?? null, loadStreetTile };
}
