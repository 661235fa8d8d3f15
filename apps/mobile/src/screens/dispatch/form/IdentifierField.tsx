import { validateIdentifier, type VehiclePlan, VIN_LENGTH } from '@tiedown/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/TextField';

import { useMoveFormContext } from './moveFormValues';

/** Reports a wrong character as it is typed, and a wrong length once the user leaves the field. */
export function IdentifierField({ vehicle, index }: { vehicle: VehiclePlan; index: number }) {
  const { t } = useTranslation(['moveForm', 'common', 'validation']);
  const { control } = useMoveFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: `vehicles.${index}.identifier` });

  const validation = validateIdentifier(value, vehicle.idKind);
  const reason = validation.status === 'valid' ? null : validation.reason;
  const message = reason && t(`validation:reasons.${reason}`);
  const isIncomplete = reason === 'vin_length' || reason === 'identifier_length';
  const isError =
    validation.status === 'format_error' && value !== '' && (fieldState.isTouched || !isIncomplete);

  return (
    <TextField
      ref={ref}
      label={
        vehicle.idKind === 'other' ? t('fields.identifier') : t(`common:idKind.${vehicle.idKind}`)
      }
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={isError ? message : fieldState.error?.message}
      warning={validation.status === 'check_digit_warning' ? message : null}
      suffix={vehicle.idKind === 'vin' ? `${value.trim().length}/${VIN_LENGTH}` : undefined}
      autoFocus={value === ''}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
