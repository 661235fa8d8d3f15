import type { ViewStyle } from 'react-native';

import type { Palette } from '@/constants/theme';

/** Marks the list row whose detail is open in the pane. */
export function getSelectedRowStyle(palette: Palette): ViewStyle {
  return { backgroundColor: palette.surface, boxShadow: `inset 4px 0 0 ${palette.accent}` };
}
