/** `lg` is the screen margin. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { input: 8, card: 12, sheet: 24, pill: 999 } as const;

export const SIZE = { touchTarget: 48, button: 52, field: 56, readableWidth: 640 } as const;

export const PRESSED_OPACITY = 0.6;
