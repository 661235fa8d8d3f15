import type { Invitation } from '@tiedown/domain';

import type { OneTimeCode, RateLimitCounter, SessionRecord } from '../../auth/authRepository';

export interface AuthTables {
  sessions: SessionRecord;
  oneTimeCodes: OneTimeCode;
  rateLimitCounters: RateLimitCounter;
  invitations: Invitation & { orgId: string };
}
