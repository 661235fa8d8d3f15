import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';

import { useBiometricPrompt } from './useBiometricPrompt';

/** Shows the system prompt when it mounts, and again on each press. */
export function BiometricUnlockButton({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation('auth');

  const { mutate: showPrompt } = useMutation({
    mutationFn: useBiometricPrompt(),
    onSuccess(isRecognised) {
      if (isRecognised) onUnlock();
    },
  });

  useEffect(() => {
    Keyboard.dismiss();
    showPrompt();
  }, [showPrompt]);

  return <Button label={t('lock.unlock')} icon="lock-open-outline" onPress={() => showPrompt()} />;
}
