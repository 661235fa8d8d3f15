import type { Migration } from 'kysely';

import * as organisations from './001_organisations';
import * as auth from './002_auth';
import * as moves from './003_moves';
import * as geo from './004_geo';
import * as tracking from './005_tracking';
import * as history from './006_history';
import * as documents from './007_documents';
import * as querySpeed from './008_query_speed';
import * as conflictReview from './009_conflict_review';

/** Imported statically so that the bundle contains them. They run in the order of their keys. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_organisations': organisations,
  '002_auth': auth,
  '003_moves': moves,
  '004_geo': geo,
  '005_tracking': tracking,
  '006_history': history,
  '007_documents': documents,
  '008_query_speed': querySpeed,
  '009_conflict_review': conflictReview,
};
