import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';

import { AppCoveredContext } from '@/context/AppCoveredContext';

/** False while the screen stays mounted behind another screen or behind the app lock. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppCovered = useContext(AppCoveredContext);

  return isFocused && !isAppCovered;
}
