export { LimitedFontScale, MaxFontScaleContext } from './LimitedFontScale';
export { NativeTextContext } from './NativeTextContext';
export * from './Text';
