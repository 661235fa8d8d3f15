export type { Palette } from '@tiedown/domain';

export * from './metrics';
export * from './tones';
export * from './typography';
export * from './useFontScale';
export * from './useHasLargeText';
export * from './useIsNarrow';
export * from './useIsTablet';
export * from './usePalette';
export * from './useStyles';
