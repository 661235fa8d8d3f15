import type { Migration } from 'kysely';

import * as organisations from './001_organisations';

/** Imported statically so that the bundle contains them. They run in the order of their keys. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_organisations': organisations,
};
