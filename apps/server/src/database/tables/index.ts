import type { AuthTables } from './auth';
import type { DocumentTables } from './documents';
import type { GeoTables } from './geo';
import type { HistoryTables } from './history';
import type { MoveTables } from './moves';
import type { OrganisationTables } from './organisations';
import type { TrackingTables } from './tracking';

/** Every table. A feature declares its tables in its own file of this directory. */
export type Tables = OrganisationTables &
  AuthTables &
  MoveTables &
  DocumentTables &
  GeoTables &
  HistoryTables &
  TrackingTables;
