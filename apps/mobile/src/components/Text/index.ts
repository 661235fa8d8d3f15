export { LimitedFontScale } from './LimitedFontScale';
export * from './Text';
