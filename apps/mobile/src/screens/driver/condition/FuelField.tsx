import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { LimitedFontScale } from '@/components/Text';
import { formatFuelLevel } from '@/formatting';

import type { ConditionControl } from './conditionForm';

const FUEL_PERCENTAGES = [0, 25, 50, 75, 100];

/** The levels stay in one row, as on a gauge. Tapping the selected level again clears it. */
export function FuelField({ control }: { control: ConditionControl }) {
  const { t } = useTranslation('capture');
  const { field } = useController({ control, name: 'fuelPct' });

  return (
    <>
      <SectionHeader title={t('condition.fuel')} />
      <LimitedFontScale>
        <SegmentedControl
          label={t('condition.fuel')}
          options={FUEL_PERCENTAGES.map((value) => ({ value, label: formatFuelLevel(value) }))}
          value={field.value}
          onChange={(fuelPct) => field.onChange(fuelPct === field.value ? null : fuelPct)}
        />
      </LimitedFontScale>
    </>
  );
}
