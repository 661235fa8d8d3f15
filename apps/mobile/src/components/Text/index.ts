export { LimitedFontScale } from './LimitedFontScale';
export { NativeTextContext } from './NativeTextContext';
export * from './Text';
