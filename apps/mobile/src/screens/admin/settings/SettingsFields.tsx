import {
  DISTANCE_UNITS,
  MAX_TRACKING_INTERVAL_SEC,
  MIN_TRACKING_INTERVAL_SEC,
} from '@tiedown/domain';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  FormNumberField,
  FormPhoneField,
  FormPickerField,
  FormSegmentedControl,
  FormTextField,
} from '@/components/Form';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { CURRENCY_OPTIONS } from '@/constants/currencyOptions';
import { buildNextFieldProps } from '@/constants/inputProps';
import { SPACING } from '@/constants/theme';

import { ExpenseCategoriesField } from './ExpenseCategoriesField';
import type { SettingsFormValues } from './settingsForm';
import { TruckFields } from './TruckFields';

function SectionIntro({ name }: { name: 'company' | 'drivers' | 'expenses' | 'truck' }) {
  const { t } = useTranslation('admin');

  return (
    <View style={name !== 'company' && styles.laterSection}>
      <SectionHeader title={t(`settings.${name}.title`)} />
      <Text variant="detail" color="textSecondary">
        {t(`settings.${name}.description`)}
      </Text>
    </View>
  );
}

export function SettingsFields() {
  const { t } = useTranslation(['admin', 'auth', 'common']);
  const { control, setFocus } = useFormContext<SettingsFormValues>();

  return (
    <>
      <SectionIntro name="company" />
      <FormTextField
        control={control}
        name="name"
        label={t('auth:fields.organisationName')}
        autoCapitalize="words"
        {...buildNextFieldProps(() => setFocus('address'))}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('settings.company.address')}
        autoCapitalize="words"
        {...buildNextFieldProps(() => setFocus('usdotNumber'))}
      />
      <FormTextField
        control={control}
        name="usdotNumber"
        label={t('settings.company.usdotNumber')}
        keyboardType="number-pad"
      />

      <SectionIntro name="drivers" />
      <FormPhoneField
        control={control}
        name="supportPhone"
        label={t('settings.drivers.supportPhone')}
        hint={t('settings.drivers.supportPhoneHint')}
      />
      <FormNumberField
        control={control}
        name="trackingIntervalSec"
        label={t('settings.drivers.trackingInterval')}
        suffix={t('settings.units.seconds')}
        hint={t('settings.drivers.trackingIntervalHint', {
          minValue: MIN_TRACKING_INTERVAL_SEC,
          maxValue: MAX_TRACKING_INTERVAL_SEC,
        })}
        keyboardType="number-pad"
      />

      <SectionIntro name="expenses" />
      <ExpenseCategoriesField />
      <FormPickerField
        control={control}
        name="defaultCurrency"
        label={t('settings.expenses.currency')}
        options={CURRENCY_OPTIONS}
      />

      <SectionIntro name="truck" />
      <FormSegmentedControl
        control={control}
        name="distanceUnit"
        label={t('settings.truck.units')}
        options={DISTANCE_UNITS.map((value) => ({
          value,
          label: t(`common:distanceUnit.${value}`),
        }))}
      />
      <TruckFields />
    </>
  );
}

const styles = StyleSheet.create({
  laterSection: { paddingTop: SPACING.md },
});
