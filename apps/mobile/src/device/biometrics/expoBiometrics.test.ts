import * as LocalAuthentication from 'expo-local-authentication';

import { expoBiometrics } from './expoBiometrics';

jest.mock('expo-local-authentication');

const { FINGERPRINT, FACIAL_RECOGNITION } = LocalAuthentication.AuthenticationType;

test.each([
  ['face', true, [FACIAL_RECOGNITION]],
  ['fingerprint', true, [FINGERPRINT, FACIAL_RECOGNITION]],
  [null, false, [FINGERPRINT]],
])('reports the enrolled method %s', async (expectedMethod, isEnrolled, types) => {
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);

  expect(await expoBiometrics.getEnrolledMethod()).toBe(expectedMethod);
});

test('does not authenticate a user who cancels', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({
    success: false,
    error: 'user_cancel',
  });

  expect(await expoBiometrics.authenticate({ promptMessage: 'Unlock' })).toBe(false);
});
