import type { StreetTileAddress } from '@tiedown/domain';
import { toByteArray } from 'base64-js';
import { inflateSync } from 'fflate';
import { PMTiles } from 'pmtiles';

import { postEvent } from './bridge';

type ReadTile = (address: StreetTileAddress) => Promise<Uint8Array | null> | Uint8Array | null;

/** protomaps-leaflet takes a URL or a PMTiles object, of which it calls only `getZxy`. */
class LocalTiles extends PMTiles {
  constructor(private readonly readTile: ReadTile) {
    super('');
  }

  override async getZxy(z: number, x: number, y: number) {
    const bytes = await this.readTile({ z, x, y });

    return bytes ? { data: bytes.slice().buffer } : undefined;
  }
}

/** What the build script embeds. Each tile is deflated, base64-encoded and keyed by `z/x/y`. */
export interface TileArchive {
  maxZoom: number;
  tiles: Record<string, string>;
}

const archive = JSON.parse(document.getElementById('tiles')?.textContent ?? '') as TileArchive;

export const EMBEDDED_SOURCE = {
  maxDataZoom: archive.maxZoom,
  url: new LocalTiles(({ z, x, y }) => {
    const base64 = archive.tiles[`${z}/${x}/${y}`];
    return base64 ? inflateSync(toByteArray(base64)) : null;
  }),
};

const pendingRequests = new Map<number, (bytes: Uint8Array | null) => void>();
let lastRequestId = 0;

/** Asks the app for each tile, because the page itself may make no request. */
export const STREET_TILES = new LocalTiles(
  (address) =>
    new Promise((resolve) => {
      lastRequestId += 1;
      pendingRequests.set(lastRequestId, resolve);
      postEvent({ type: 'street_tile_request', requestId: lastRequestId, address });
    }),
);

export function resolveStreetTile(requestId: number, base64: string | null): void {
  pendingRequests.get(requestId)?.(base64 ? toByteArray(base64) : null);
  pendingRequests.delete(requestId);
}
