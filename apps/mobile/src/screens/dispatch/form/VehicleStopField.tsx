import type { StopKind, StopPlan } from '@tiedown/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldMessage } from '@/components/FieldMessage';
import { ValueField } from '@/components/Form';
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
  const { control, getFieldState } = useMoveFormContext();
  const name = `vehicles.${index}.${kind}StopId` as const;
  const stopId = useWatch({ control, name });
  const { invalid } = getFieldState(name, useFormState({ control }));

  const options = stops
    .filter((stop) => stop.kind === kind && (stop.id === stopId || openStops.includes(stop)))
    .map((stop) => ({
      value: stop.id,
      label: formatStopLabel(stop),
      description: stop.address,
    }));

  if (options.length === 1 && options[0]?.value === stopId && !invalid) return null;

  return (
    <ValueField control={control} name={name}>
      {(binding) =>
        options.length > 0 ? (
          <SelectField {...binding} label={t(`fields.${kind}StopId`)} options={options} />
        ) : (
          <FieldMessage error={t(`vehicles.noOpenStop.${kind}`)} />
        )
      }
    </ValueField>
  );
}
