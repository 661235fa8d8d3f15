export type BiometricMethod = 'face' | 'fingerprint';

export interface Biometrics {
  /** Resolves to null if the device has no sensor or nothing is enrolled. */
  getEnrolledMethod: () => Promise<BiometricMethod | null>;
  /** Shows the system prompt. Resolves to false if the user cancels or is not recognised. */
  authenticate: (texts: { promptMessage: string; cancelLabel: string }) => Promise<boolean>;
}
