import type { Database } from '../../database/database';
import type { TruckDimensions } from './routingEngine';

export function getTruckDimensions(database: Database, orgId: string): Promise<TruckDimensions> {
  return database
    .selectFrom('organisations')
    .select(['truckHeightM', 'truckWidthM', 'truckLengthM', 'truckWeightKg'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}
