import type { CustomerLink, DocumentVersion } from '@tiedown/domain';

export interface DocumentRow extends DocumentVersion {
  moveId: string;
  stopId: string;
  /** Covers what drivers captured. When it changes, a job issues the next version. */
  evidenceHash: string;
  /** Covers all that is printed. When it changes, a dispatcher can issue the next version. */
  contentHash: string;
  /** Identifies the latest request to email the document, which supersedes the earlier ones. */
  emailId: string | null;
}

export interface CustomerLinkRow extends CustomerLink {
  tokenHash: string;
  orgId: string;
  moveId: string;
  revokedAt: string | null;
}

export interface DocumentTables {
  documents: DocumentRow;
  customerLinks: CustomerLinkRow;
}
