import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';

import { readLockPreference, writeLockPreference } from './lockPreference';
import { useBiometricPrompt } from './useBiometricPrompt';

export function useBiometricLockSetting() {
  const { biometrics, preferences } = useServices();
  const userId = useCurrentUser().id;
  const promptBiometrics = useBiometricPrompt();

  const { data: setting, refetch } = useQuery({
    queryKey: ['biometricLock', userId],
    queryFn: async () => ({
      enrolledMethod: await biometrics.getEnrolledMethod(),
      isEnabled: await readLockPreference(preferences, userId),
    }),
  });

  // The prompt proves that unlocking will work, and that nobody else turns the lock off.
  const { mutate: setEnabled } = useMutation({
    async mutationFn(isEnabled: boolean) {
      if (await promptBiometrics()) await writeLockPreference(preferences, userId, isEnabled);
    },
    onSuccess: () => refetch(),
    onError: useSaveErrorHandler(),
  });

  return { setting, setEnabled };
}
