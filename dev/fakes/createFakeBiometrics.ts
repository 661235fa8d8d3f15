import type { BiometricMethod } from '@/device/biometrics/types';

/** Starts with a face enrolled, which it recognises. */
export function createFakeBiometrics() {
  let enrolledMethod: BiometricMethod | null = 'face';
  let isUserRecognised = true;

  return {
    getEnrolledMethod: () => Promise.resolve(enrolledMethod),
    authenticate: () => Promise.resolve(enrolledMethod !== null && isUserRecognised),

    setEnrolledMethod(method: BiometricMethod | null) {
      enrolledMethod = method;
    },

    setUserRecognised(isRecognised: boolean) {
      isUserRecognised = isRecognised;
    },
  };
}
