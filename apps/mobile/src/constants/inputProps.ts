import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} satisfies TextInputProps;

/** Makes the return key call `focusNextField` and leave the keyboard open. */
export function buildNextFieldProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } satisfies TextInputProps;
}
