import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';

import { BiometricLockToggle } from '../lock/BiometricLockToggle';

/** The password and the biometric lock, on both Profile and Settings. */
export function SecuritySection() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('profile.security')} />
      <Card isPadded={false}>
        <ListRow
          icon="lock-outline"
          title={t('fields.password')}
          subtitle={t('profile.passwordHint')}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Card>
      <Card>
        <BiometricLockToggle />
      </Card>
    </>
  );
}
