import type {
  Coordinates,
  GeoMatrix,
  GeoRoute,
  Organisation,
  StreetTileAddress,
} from '@tiedown/domain';

export type TruckDimensions = Pick<
  Organisation,
  'truckHeightM' | 'truckWidthM' | 'truckLengthM' | 'truckWeightKg'
>;

/** A leg with no road is estimated. A rejection means that the engine failed and may recover. */
export interface RoutingEngine {
  calculateRoute(coordinates: Coordinates[], truck: TruckDimensions): Promise<GeoRoute>;
  calculateMatrix(coordinates: Coordinates[], truck: TruckDimensions): Promise<GeoMatrix>;
  /** Returns a Mapbox vector tile of the imported roads, which is empty where there are none. */
  renderStreetTile(address: StreetTileAddress): Promise<Buffer>;
}
