import type { StopPlan } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { FormDateTimeField, FormPhoneField, FormTextField } from '@/components/Form';
import { EMAIL_INPUT_PROPS } from '@/constants/inputProps';

import { useMoveFormContext } from './moveFormValues';

type DetailField =
  'name' | 'instructions' | `contact${'Name' | 'Phone' | 'Email'}` | `window${'Start' | 'End'}`;

export function StopDetailFields({ stop, index }: { stop: StopPlan; index: number }) {
  const { t } = useTranslation('moveForm');
  const { control } = useMoveFormContext();
  const bindField = (field: DetailField) => ({
    control,
    name: `stops.${index}.${field}` as const,
    label: t(`fields.${field}`),
  });

  return (
    <>
      <FormTextField {...bindField('name')} autoCapitalize="words" />
      <FormTextField {...bindField('contactName')} autoCapitalize="words" />
      <FormPhoneField {...bindField('contactPhone')} />
      <FormTextField {...bindField('contactEmail')} {...EMAIL_INPUT_PROPS} autoComplete="off" />
      <FormTextField {...bindField('instructions')} multiline />
      <FormDateTimeField {...bindField('windowStart')} timeZone={stop.timeZone} isClearable />
      <FormDateTimeField
        {...bindField('windowEnd')}
        timeZone={stop.timeZone}
        hint={stop.timeZone ? t('stops.localTime') : undefined}
        isClearable
      />
    </>
  );
}
