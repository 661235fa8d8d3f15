import { formatPhone } from '@tiedown/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPhoneField, FormTextField } from '@/components/Form';
import { SectionHeader } from '@/components/SectionHeader';
import { EMAIL_INPUT_PROPS } from '@/constants/inputProps';
import { formatEmailAddress, joinDetails } from '@/formatting';

import { CustomerSuggestions } from './CustomerSuggestions';
import { useMoveFormContext } from './moveFormValues';
import { OptionalFields } from './OptionalFields';

const OPTIONAL_FIELDS = ['customerPhone', 'customerEmail', 'externalReference'] as const;

export function CustomerFields() {
  const { t } = useTranslation('moveForm');
  const { control } = useMoveFormContext();
  const [phone, email, orderNumber] = useWatch({ control, name: OPTIONAL_FIELDS });
  const { errors } = useFormState({ control });

  return (
    <>
      <SectionHeader title={t('sections.customer')} />
      <FormTextField
        control={control}
        name="customerName"
        label={t('fields.customerName')}
        autoCapitalize="words"
      />
      <CustomerSuggestions />
      <OptionalFields
        label={t('customerDetails')}
        summary={joinDetails([formatPhone(phone), email && formatEmailAddress(email), orderNumber])}
        hasError={OPTIONAL_FIELDS.some((field) => errors[field])}
      >
        <FormPhoneField control={control} name="customerPhone" label={t('fields.customerPhone')} />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
          control={control}
          name="customerEmail"
          label={t('fields.customerEmail')}
        />
        <FormTextField
          control={control}
          name="externalReference"
          label={t('fields.externalReference')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </OptionalFields>
    </>
  );
}
