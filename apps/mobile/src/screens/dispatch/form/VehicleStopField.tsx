import type { StopKind, StopPlan } from '@tiedown/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldMessage } from '@/components/FieldMessage';
import { SelectField } from '@/components/SelectField';

import { formatStopLabel } from './formatStopLabel';
import { useMoveFormContext } from './moveFormValues';

export interface StopChoices {
  stops: StopPlan[];
  /** The stops that a vehicle can still join. */
  openStops: StopPlan[];
}

interface VehicleStopFieldProps extends StopChoices {
  index: number;
  kind: StopKind;
}

/** Hidden while the vehicle is at the only stop that it could be at. */
export function VehicleStopField({ index, kind, stops, openStops }: VehicleStopFieldProps) {
  const { t } = useTranslation('moveForm');
  const { control } = useMoveFormContext();
  const { field, fieldState } = useController({ control, name: `vehicles.${index}.${kind}StopId` });

  const options = stops
    .filter((stop) => stop.kind === kind && (stop.id === field.value || openStops.includes(stop)))
    .map((stop) => ({
      value: stop.id,
      label: formatStopLabel(stop),
      description: stop.address,
    }));

  if (options.length === 0) return <FieldMessage error={t(`vehicles.noOpenStop.${kind}`)} />;
  if (options.every(({ value }) => value === field.value) && !fieldState.error) return null;

  return (
    <SelectField
      label={t(`fields.${kind}StopId`)}
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
