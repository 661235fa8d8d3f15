import type { Profile } from '@tiedown/domain';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPhoneField, FormTextField } from '@/components/Form';
import { buildNextFieldProps } from '@/constants/inputProps';

/** The `displayName` and `phone` fields of the enclosing `FormProvider`. */
export function ProfileFields() {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<Profile>();

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('fields.name')}
        autoCapitalize="words"
        {...buildNextFieldProps(() => setFocus('phone'))}
      />
      <FormPhoneField
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={t('fields.phoneHint')}
      />
    </>
  );
}
