import { type ComponentType, createContext } from 'react';
import { Text, type TextProps } from 'react-native';

/** The view that draws text at the system's text size. An entry point may hand in its own. */
export const NativeTextContext = createContext<{ NativeText: ComponentType<TextProps> }>({
  NativeText: Text,
});
