import type { Palette } from '@tiedown/domain';

export type ColorToken = keyof Palette;

/** The foreground and background tokens of chips, banners and icon tiles. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'neutralContainer' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONES;
