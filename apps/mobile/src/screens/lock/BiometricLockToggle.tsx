import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/components/Skeleton';
import { Toggle } from '@/components/Toggle';
import { SIZE } from '@/constants/theme';

import { LOCK_TIMEOUT_MINUTES } from './lockPreference';
import { useBiometricLockSetting } from './useBiometricLockSetting';

export function BiometricLockToggle() {
  const { t } = useTranslation('auth');
  const { setting, setEnabled } = useBiometricLockSetting();
  if (!setting) return <Skeleton height={SIZE.touchTarget} />;

  const { enrolledMethod, isEnabled } = setting;

  return (
    <Toggle
      icon={enrolledMethod === 'face' ? 'face-recognition' : 'fingerprint'}
      label={t(`biometrics.method.${enrolledMethod ?? 'none'}`)}
      description={
        enrolledMethod
          ? t('biometrics.description', { minutes: LOCK_TIMEOUT_MINUTES })
          : t('biometrics.notEnrolled')
      }
      value={isEnabled}
      isDisabled={!enrolledMethod && !isEnabled}
      onChange={(value) => setEnabled(value)}
    />
  );
}
