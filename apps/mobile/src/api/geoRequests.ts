import {
  type AddressPosition,
  type Coordinates,
  geoCoverageSchema,
  geoMatrixSchema,
  geoRouteSchema,
  geoSearchResponseSchema,
  type StreetTileAddress,
} from '@tiedown/domain';
import type { AxiosInstance } from 'axios';
import { fromByteArray } from 'base64-js';

import { parseResponse } from './ApiError';
import { NO_CONTENT_CONFIG } from './noContentConfig';

export async function searchAddresses(api: AxiosInstance, query: string, signal: AbortSignal) {
  const response = await api.get('/geo/search', { params: { q: query }, signal });

  return parseResponse(geoSearchResponseSchema, response.data);
}

export async function saveAddressPosition(api: AxiosInstance, position: AddressPosition) {
  await api.put('/geo/address-position', position, NO_CONTENT_CONFIG);
}

export async function fetchRoute(
  api: AxiosInstance,
  coordinates: Coordinates[],
  signal: AbortSignal,
) {
  const response = await api.post('/geo/route', { coordinates }, { signal });

  return parseResponse(geoRouteSchema, response.data);
}

export async function fetchDurationMatrix(api: AxiosInstance, coordinates: Coordinates[]) {
  const response = await api.post('/geo/matrix', { coordinates });

  return parseResponse(geoMatrixSchema, response.data).durationsS;
}

export async function fetchImportedExtract(api: AxiosInstance, signal: AbortSignal) {
  const response = await api.get('/geo/coverage', { signal });

  return parseResponse(geoCoverageSchema, response.data).extract;
}

/** Resolves to the tile in base64. */
export async function fetchStreetTile(api: AxiosInstance, { z, x, y }: StreetTileAddress) {
  const response = await api.get<ArrayBuffer>(`/geo/tiles/${z}/${x}/${y}`, {
    responseType: 'arraybuffer',
  });

  return fromByteArray(new Uint8Array(response.data));
}
