import {
  findVehicle,
  isVehicleReasonCode,
  type Vehicle,
  type VehicleReason,
} from '@tiedown/domain';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { VehicleCard } from '@/components/VehicleCard';

import { type ExceptionForm, getReasonCode } from './exceptionForm';

interface SaveExceptionButtonProps {
  form: ExceptionForm;
  vehicleReason: VehicleReason | undefined;
  /** The vehicle that the driver already marked as missing or refused on the Stop screen. */
  confirmedVehicleId: string | undefined;
  onSave: () => Promise<void>;
}

/** Asks first when the exception changes which vehicles are due. */
export function SaveExceptionButton({
  form,
  vehicleReason,
  confirmedVehicleId,
  onSave,
}: SaveExceptionButtonProps) {
  const { t } = useTranslation('capture');
  const { isSubmitting } = useFormState({ control: form.control });
  const [vehicleToConfirm, setVehicleToConfirm] = useState<Vehicle>();

  async function requestSave() {
    const values = form.getValues();
    const vehicle = vehicleReason && findVehicle(vehicleReason, values.vehicleId);
    const changesDueVehicles = isVehicleReasonCode(getReasonCode(values, vehicleReason));

    if (vehicle && changesDueVehicles && vehicle.id !== confirmedVehicleId)
      setVehicleToConfirm(vehicle);
    else await onSave();
  }

  return (
    <>
      <Button label={t('exception.save')} isLoading={isSubmitting} onPress={requestSave} />
      {vehicleReason && vehicleToConfirm && (
        <ConfirmSheet
          isOpen
          onClose={() => setVehicleToConfirm(undefined)}
          title={t(`exception.question.${vehicleReason.reasonCode}`)}
          message={t(`exception.effect.${vehicleReason.reasonCode}`)}
          confirmLabel={t(`exception.confirm.${vehicleReason.reasonCode}`)}
          onConfirm={onSave}
        >
          <VehicleCard vehicle={vehicleToConfirm} />
        </ConfirmSheet>
      )}
    </>
  );
}
