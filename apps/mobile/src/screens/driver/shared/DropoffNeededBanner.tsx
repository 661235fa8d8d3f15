import { listVehiclesNeedingDropoff, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

/** Explains why a move with a refused delivery stays in progress. */
export function DropoffNeededBanner({ move }: { move: Move }) {
  const { t } = useTranslation('driver');
  const count = listVehiclesNeedingDropoff(move).length;
  if (count === 0) return null;

  return (
    <Banner
      isInline
      tone="warning"
      icon="truck-alert-outline"
      message={t('move.needsDropoff', { count })}
    />
  );
}
