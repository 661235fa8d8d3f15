import type { Vehicle } from '@tiedown/domain';

import { formatVehicleLabel, formatVehicleTitle } from '@/formatting';
import { i18n } from '@/locales';

/** Returns "2011 Honda Civic · 501831", or "2011 Honda Civic and 2 more". */
export function formatVehicleNames([firstVehicle, ...otherVehicles]: Vehicle[]): string {
  if (!firstVehicle) return '';
  if (otherVehicles.length === 0) return formatVehicleLabel(firstVehicle);

  return i18n.t('capture:signature.vehicleAndOthers', {
    vehicle: formatVehicleTitle(firstVehicle),
    otherCount: otherVehicles.length,
  });
}
