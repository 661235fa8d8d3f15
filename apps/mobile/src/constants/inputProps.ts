import type { TextInputProps } from 'react-native';

import { FIXED_LAYOUT_FONT_SCALE } from './theme';

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} satisfies TextInputProps;

export const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  // Keeps all 17 characters of a VIN in view on a small phone.
  maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
} satisfies TextInputProps;

/** Makes the return key call `focusNextField` and leave the keyboard open. */
export function buildNextFieldProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } satisfies TextInputProps;
}
