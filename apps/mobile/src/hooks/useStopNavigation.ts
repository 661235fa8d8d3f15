import type { StopPlan } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useServices } from '@/context/ServicesContext';

/** Returns a function that hands a stop to the phone's maps app. */
export function useStopNavigation(): (stop: StopPlan) => Promise<void> {
  const { t } = useTranslation('map');
  const { links } = useServices();

  return async ({ address, lat, lon, coordinatePrecision }) => {
    try {
      // Approximate coordinates would lead the driver to the middle of a street, ZIP code or town.
      await links.openMaps(coordinatePrecision === 'exact' ? { lat, lon } : { address });
    } catch {
      showToast(t('navigateFailed'), 'error');
    }
  };
}
