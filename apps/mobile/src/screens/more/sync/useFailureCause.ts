import { findSignature, REJECTION_CODES } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { useDataState } from '@/hooks/useDataState';
import type { Change } from '@/sync/changes';

/** Says why the server refused a change. */
export function useFailureCause({ item, error, moveId }: Change): string {
  const { t } = useTranslation(['sync', 'common']);
  const serverMove = useDataState(({ replica }) => replica.moves.get(moveId ?? '')?.move);
  const rejectionCode = REJECTION_CODES.find((code) => code === error?.code);

  if (rejectionCode === 'report_locked' && item.entity === 'condition_report' && serverMove) {
    const isSigned = findSignature(serverMove, item.payload.stopId, 'customer') !== undefined;
    if (isSigned) return t('reportSigned');
  }

  return rejectionCode ? t(`common:rejection.${rejectionCode}`) : t('refusedChange');
}
