import type { ColumnMapping } from '@tiedown/domain';

export interface HistoryTables {
  searchTerms: {
    orgId: string;
    isIdentifier: boolean;
    term: string;
    createdAt: string;
    moveId: string;
  };
  importMappings: { orgId: string; headerHash: string; mapping: ColumnMapping };
}
