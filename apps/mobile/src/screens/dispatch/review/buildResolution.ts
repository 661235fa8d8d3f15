import type { Exception } from '@tiedown/domain';

import type { Submission } from '@/sync/createOutbox';

export function buildResolution(
  { id, moveId }: Exception,
  resolutionNote: string | null,
): Submission {
  return {
    entity: 'exception',
    op: 'update',
    payload: { id, moveId, status: 'resolved', resolutionNote },
  };
}
