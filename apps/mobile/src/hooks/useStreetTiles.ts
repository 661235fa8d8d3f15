import { useQuery, useQueryClient } from '@tanstack/react-query';
import { geoCoverageSchema, type StreetTileAddress } from '@tiedown/domain';
import { fromByteArray } from 'base64-js';

import { useApi } from './useApi';

const COVERAGE_STALE_TIME_MS = 10 * 60_000;

/** Gives the bounds of the extract that the server has imported, and loads its street tiles. */
export function useStreetTiles() {
  const api = useApi();
  const queryClient = useQueryClient();

  const { data: extract } = useQuery({
    queryKey: ['geo', 'coverage'],
    queryFn: async ({ signal }) =>
      geoCoverageSchema.parse((await api.get('/geo/coverage', { signal })).data).extract,
    staleTime: COVERAGE_STALE_TIME_MS,
  });

  /** Resolves to the tile in base64, or to null if it fails: the map works without streets. */
  function loadStreetTile({ z, x, y }: StreetTileAddress): Promise<string | null> {
    const path = `/geo/tiles/${z}/${x}/${y}`;

    async function fetchTile(): Promise<string> {
      const { data } = await api.get<ArrayBuffer>(path, { responseType: 'arraybuffer' });
      return fromByteArray(new Uint8Array(data));
    }

    return queryClient
      .query({ queryKey: ['geo', extract?.id, path], queryFn: fetchTile, staleTime: Infinity })
      .catch(() => null);
  }

  return { streetBounds: extract?.bounds ?? null, loadStreetTile };
}
