import { SIGNER_ROLES, type SignerRole } from '@tiedown/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';

import { UNDAMAGED_SCREEN_HEIGHT } from './useSignatureSteps';

interface SignerRoleControlProps {
  value: SignerRole;
  onChange: (signerRole: SignerRole) => void;
  /** The signer's fields. In a short window they come first, so that the whole pad is in view. */
  children: ReactNode;
}

export function SignerRoleControl({ children, ...controlProps }: SignerRoleControlProps) {
  const { t } = useTranslation(['capture', 'common']);
  const isShortWindow = useWindowDimensions().height < UNDAMAGED_SCREEN_HEIGHT;

  const control = (
    <SegmentedControl
      label={t('signature.role')}
      options={SIGNER_ROLES.map((value) => ({ value, label: t(`common:signerRole.${value}`) }))}
      {...controlProps}
    />
  );

  return (
    <>
      {!isShortWindow && control}
      {children}
      {isShortWindow && control}
    </>
  );
}
