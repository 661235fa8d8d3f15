import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import type { Biometrics } from './types';

export const expoBiometrics: Biometrics = {
  async getEnrolledMethod() {
    if (!(await isEnrolledAsync())) return null;

    const types = await supportedAuthenticationTypesAsync();

    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  async authenticate(texts) {
    const { success } = await authenticateAsync(texts);

    return success;
  },
};
