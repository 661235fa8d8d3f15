import { type ComponentType, createContext, type RefAttributes } from 'react';
import { Text, TextInput, type TextInputProps, type TextProps } from 'react-native';

interface NativeTextViews {
  NativeText: ComponentType<TextProps>;
  NativeTextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
}

/** The views that draw text at the system's text size. An entry point may hand in its own. */
export const NativeTextContext = createContext<NativeTextViews>({
  NativeText: Text,
  NativeTextInput: TextInput,
});
