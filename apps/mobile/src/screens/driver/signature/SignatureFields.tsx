import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/Form';

import { SignaturePad } from './SignaturePad';

export function SignatureFields(padProps: ComponentProps<typeof SignaturePad>) {
  const { t } = useTranslation('capture');

  return (
    <>
      <FormTextField
        control={padProps.control}
        name="signerName"
        label={t('signature.signerName')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
      />
      <SignaturePad {...padProps} />
    </>
  );
}
