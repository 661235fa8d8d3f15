import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';

import { writeLockPreference } from './lockPreference';
import { useBiometricPrompt } from './useBiometricPrompt';
import { useLockPreference } from './useLockPreference';

export function useBiometricLockSetting() {
  const { biometrics, preferences } = useServices();
  const userId = useCurrentUser().id;
  const promptBiometrics = useBiometricPrompt();

  const lockPreference = useLockPreference(userId);
  const { data: enrolledMethod } = useQuery({
    queryKey: ['enrolledBiometricMethod'],
    queryFn: biometrics.getEnrolledMethod,
  });

  // The prompt proves that unlocking will work, and that nobody else turns the lock off.
  const { mutate: setEnabled } = useMutation({
    async mutationFn(isEnabled: boolean) {
      if (await promptBiometrics()) await writeLockPreference(preferences, userId, isEnabled);
    },
    onSuccess: () => lockPreference.refetch(),
    onError: useSaveErrorHandler(),
  });

  const setting =
    lockPreference.isSuccess && enrolledMethod !== undefined
      ? { enrolledMethod, isEnabled: lockPreference.data }
      : undefined;

  return { setting, setEnabled };
}
