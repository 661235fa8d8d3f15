import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NumberField } from '@/components/NumberField';
import { SPACING } from '@/constants/theme';
import { formatNumber } from '@/formatting';

import type { SettingsFormValues } from './settingsForm';
import {
  fromMetricValue,
  getMaxValue,
  getTruckUnit,
  toFeetAndInches,
  toMetricValue,
  TRUCK_FIELDS,
  type TruckFieldName,
} from './truckUnits';

const MIN_FIELD_WIDTH = 132;

/** The form holds the metric value, so a change of units alone changes no dimension. */
function TruckField({ name }: { name: TruckFieldName }) {
  const { t } = useTranslation('admin');
  const distanceUnit = useWatch<SettingsFormValues, 'distanceUnit'>({ name: 'distanceUnit' });
  const {
    field: { value: metricValue, onChange, ref },
    fieldState: { invalid },
  } = useController<SettingsFormValues, TruckFieldName>({ name });

  const unit = getTruckUnit(name, distanceUnit);
  const value = metricValue === null ? null : fromMetricValue(metricValue, unit);
  const maxValue = formatNumber(getMaxValue(name, unit));

  return (
    <NumberField
      ref={ref}
      label={t(`settings.truck.${name}`)}
      suffix={t(`settings.units.${unit}`)}
      value={value}
      // Shows the mistake of typing 13.10 for 13 ft 10 in.
      hint={unit === 'ft' && value ? t('settings.feetAndInches', toFeetAndInches(value)) : null}
      error={invalid ? t('settings.truck.range', { maxValue }) : null}
      onChange={(typedValue) =>
        onChange(typedValue === null ? null : toMetricValue(typedValue, unit))
      }
    />
  );
}

export function TruckFields() {
  const minWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.grid}>
      {TRUCK_FIELDS.map((name) => (
        <View key={name} style={[styles.cell, { minWidth }]}>
          <TruckField name={name} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
