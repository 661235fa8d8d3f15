import type { User } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { ARTWORK_SIZE, AuthIntro } from '../auth/AuthIntro';
import { BiometricUnlockButton } from './BiometricUnlockButton';
import { PasswordUnlockForm } from './PasswordUnlockForm';

export function LockScreen({ user, onUnlock }: { user: User; onUnlock: () => void }) {
  const { t } = useTranslation('auth');
  const { signOut } = useSession();
  const { pendingCount, failedCount } = useSyncStatus();
  const [isUsingPassword, setIsUsingPassword] = useState(false);
  const unsyncedCount = pendingCount + failedCount;

  useAndroidBack(() => BackHandler.exitApp());

  return (
    <Screen>
      <View style={!isUsingPassword && styles.centredIntro}>
        <AuthIntro
          artwork={<Logo size={ARTWORK_SIZE} />}
          title={t('lock.title')}
          message={t('lock.message', { name: user.displayName })}
        />
      </View>
      {isUsingPassword ? (
        <PasswordUnlockForm email={user.email} onUnlock={onUnlock} />
      ) : (
        <BiometricUnlockButton onUnlock={onUnlock} />
      )}
      <Button
        variant="outline"
        label={t(isUsingPassword ? 'lock.useBiometrics' : 'lock.usePassword')}
        onPress={() => setIsUsingPassword(!isUsingPassword)}
      />
      {isUsingPassword && (
        <View style={styles.signOut}>
          {unsyncedCount > 0 && (
            <Text variant="detail" color="textSecondary" align="center">
              {t('lock.unsynced', { count: unsyncedCount })}
            </Text>
          )}
          <Button variant="text" label={t('lock.signOut')} onPress={signOut} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centredIntro: { flexGrow: 1, justifyContent: 'center' },
  signOut: { marginTop: 'auto' },
});
