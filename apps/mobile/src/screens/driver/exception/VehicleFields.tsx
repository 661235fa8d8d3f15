import { listActiveVehicles, type Move, type VehicleReason } from '@tiedown/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FormSelectField } from '@/components/Form';
import { Toggle } from '@/components/Toggle';
import { formatVehicleLabel } from '@/formatting';

import type { ExceptionForm } from './exceptionForm';

interface VehicleFieldsProps {
  form: ExceptionForm;
  move: Move;
  vehicleReason: VehicleReason | undefined;
}

/** The vehicle that an exception is about, and whether it is missing or its delivery is refused. */
export function VehicleFields({ form, move, vehicleReason }: VehicleFieldsProps) {
  const { t } = useTranslation(['capture', 'common']);
  const hasVehicleReason = useWatch({ control: form.control, name: 'hasVehicleReason' });

  const requiredVehicles = hasVehicleReason ? vehicleReason?.vehicles : undefined;
  const vehicleOptions = (requiredVehicles ?? listActiveVehicles(move)).map((vehicle) => ({
    value: vehicle.id,
    label: formatVehicleLabel(vehicle),
  }));

  function toggleVehicleReason(isOn: boolean) {
    form.setValue('hasVehicleReason', isOn);
    form.setValue('type', form.getValues('type') ?? 'other');
    form.clearErrors();
  }

  return (
    <>
      <FormSelectField
        control={form.control}
        name="vehicleId"
        label={t('exception.vehicle')}
        options={
          requiredVehicles
            ? vehicleOptions
            : [{ value: null, label: t('exception.noVehicle') }, ...vehicleOptions]
        }
      />
      {vehicleReason && (
        <Card tone={hasVehicleReason ? 'primary' : 'neutral'}>
          <Toggle
            label={t(`common:reasonCode.${vehicleReason.reasonCode}`)}
            description={t(`exception.effect.${vehicleReason.reasonCode}`)}
            value={hasVehicleReason}
            onChange={toggleVehicleReason}
          />
        </Card>
      )}
    </>
  );
}
