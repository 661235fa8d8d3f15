import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACING } from '@/constants/theme';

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
        <Divider />
        <View style={styles.toggleRow}>
          <BiometricLockToggle />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  toggleRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
