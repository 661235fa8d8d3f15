import type { Palette } from '@tiedown/domain';
import { useMemo } from 'react';

import { usePalette } from './usePalette';

/** Returns the style sheet that the module-level `createStyles` builds for the current palette. */
export function useStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  const palette = usePalette();

  return useMemo(() => createStyles(palette), [createStyles, palette]);
}
