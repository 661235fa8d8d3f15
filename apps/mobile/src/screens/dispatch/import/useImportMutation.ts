import { movePlanSchema } from '@tiedown/domain';

import { importMoves } from '@/api/importRequests';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSubmit } from '@/hooks/useSubmit';

export function useImportMutation(onImported: (moveCount: number) => void) {
  const { submitAll } = useSubmit();

  return useApiMutation(importMoves, {
    async onSuccess({ moveCount, plans }) {
      // The server has these moves. The outbox keeps them to resend after a restore from backup.
      await submitAll(
        plans.map((plan) => ({
          entity: 'move',
          op: 'create',
          payload: movePlanSchema.parse(plan),
        })),
      );
      onImported(moveCount);
    },
  });
}
