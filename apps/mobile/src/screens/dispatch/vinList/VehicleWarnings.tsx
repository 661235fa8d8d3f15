import { type Move, validateIdentifier, type VehiclePlan } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { formatMoveReference } from '@/formatting';

interface VehicleWarningsProps {
  vehicle: Pick<VehiclePlan, 'identifier' | 'idKind'>;
  /** Another open move that has the vehicle. */
  otherMove: Move | undefined;
}

/** The chips of a `VehicleCard` in the move form. */
export function VehicleWarnings({ vehicle, otherMove }: VehicleWarningsProps) {
  const { t } = useTranslation('vinList');
  const { status } = validateIdentifier(vehicle.identifier, vehicle.idKind);

  return (
    <>
      {status === 'check_digit_warning' && (
        <Chip tone="warning" icon="alert-outline" label={t('checkDigit')} />
      )}
      {otherMove && (
        <Chip
          tone="warning"
          icon="alert-outline"
          label={t('onOtherMove', { reference: formatMoveReference(otherMove) })}
        />
      )}
    </>
  );
}
