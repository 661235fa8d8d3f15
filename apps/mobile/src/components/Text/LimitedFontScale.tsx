import { createContext, type PropsWithChildren } from 'react';

import { FIXED_LAYOUT_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/theme';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text scale of a region that does not scroll, so that it cannot fill the screen. */
export function LimitedFontScale({ children }: PropsWithChildren) {
  return <MaxFontScaleContext value={FIXED_LAYOUT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
