import {
  normalizeIdentifier,
  suggestVehicleDetails,
  validateIdentifier,
  type VehiclePlan,
  VIN_LENGTH,
} from '@tiedown/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/TextField';
import { IDENTIFIER_INPUT_PROPS } from '@/constants/inputProps';
import { useHasLargeText } from '@/constants/theme';
import { formatMoveLabel } from '@/formatting';

import { useOtherOpenMoves } from '../vinList/useOtherOpenMoves';
import { useMoveFormContext } from './moveFormValues';

/** Reports a wrong character as it is typed, and a wrong length once the user leaves the field. */
export function IdentifierField({ vehicle, index }: { vehicle: VehiclePlan; index: number }) {
  const { t } = useTranslation(['moveForm', 'common', 'validation', 'vinList']);
  const { control, getValues, setValue } = useMoveFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: `vehicles.${index}.identifier` });
  const otherMove = useOtherOpenMoves().get(normalizeIdentifier(value));
  const hasLargeText = useHasLargeText();
  const lengthText = vehicle.idKind === 'vin' ? `${value.trim().length}/${VIN_LENGTH}` : undefined;

  const validation = validateIdentifier(value, vehicle.idKind);
  const reason = validation.status === 'valid' ? null : validation.reason;
  const message = reason && t(`validation:reasons.${reason}`);
  const isIncomplete = reason === 'vin_length' || reason === 'identifier_length';
  const isError =
    validation.status === 'format_error' && value !== '' && (fieldState.isTouched || !isIncomplete);
  const warnings = [
    validation.status === 'check_digit_warning' && message,
    otherMove && t('vinList:onOtherMoveWarning', { move: formatMoveLabel(otherMove) }),
  ];

  /** A suggestion replaces only an empty field or the previous VIN's suggestion. */
  function changeIdentifier(identifier: string) {
    onChange(identifier);
    if (vehicle.idKind !== 'vin') return;

    const currentYear = new Date().getFullYear();
    const previous = suggestVehicleDetails(value, currentYear);
    const next = suggestVehicleDetails(identifier, currentYear);

    for (const field of ['year', 'make'] as const) {
      const name = `vehicles.${index}.${field}` as const;
      if (!getValues(name) || getValues(name) === previous[field]) setValue(name, next[field]);
    }
  }

  return (
    <TextField
      ref={ref}
      label={
        vehicle.idKind === 'other' ? t('fields.identifier') : t(`common:idKind.${vehicle.idKind}`)
      }
      value={value}
      onChangeText={changeIdentifier}
      onBlur={onBlur}
      error={isError ? message : fieldState.error?.message}
      warning={warnings.filter(Boolean).join('\n') || null}
      {...(hasLargeText ? { hint: lengthText } : { suffix: lengthText })}
      autoFocus={value === ''}
      {...IDENTIFIER_INPUT_PROPS}
    />
  );
}
