import { type ConditionReport, type MeterUnit, parseMeterReading } from '@tiedown/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSelectField, FormTextField } from '@/components/Form';
import { formatMeterReading } from '@/formatting';

import { QuantityRow } from '../capture/QuantityRow';
import type { ConditionControl } from './conditionForm';

interface MeterFieldProps {
  control: ConditionControl;
  units: MeterUnit[];
  pickupReport?: ConditionReport;
}

export function MeterField({ control, units, pickupReport }: MeterFieldProps) {
  const { t } = useTranslation(['capture', 'common']);
  const [text, unit] = useWatch({ control, name: ['meterReading', 'meterUnit'] });

  const pickupReading = pickupReport && formatMeterReading(pickupReport);
  const isBelowPickup =
    unit === pickupReport?.meterUnit &&
    (parseMeterReading(text) ?? Infinity) < (pickupReport.meterReading ?? 0);
  const hasUnitChoice = units.length > 1;

  return (
    <QuantityRow
      unitField={
        hasUnitChoice && (
          <FormSelectField
            control={control}
            name="meterUnit"
            label={t('condition.unit')}
            options={units.map((value) => ({ value, label: t(`common:meterUnit.${value}`) }))}
          />
        )
      }
    >
      <FormTextField
        control={control}
        name="meterReading"
        label={t(unit === 'h' ? 'condition.hourMeter' : 'condition.odometer')}
        inputMode="decimal"
        suffix={hasUnitChoice ? undefined : t(`common:meterUnit.${unit}`)}
        hint={pickupReading && t('condition.pickupReading', { pickupReading })}
        warning={isBelowPickup ? t('condition.belowPickup', { pickupReading }) : undefined}
      />
    </QuantityRow>
  );
}
