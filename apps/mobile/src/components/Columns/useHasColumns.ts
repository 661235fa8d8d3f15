import { useHasLargeText, useIsTablet } from '@/constants/theme';

/** True where each half of the window holds as much text as a phone does. */
export function useHasColumns(): boolean {
  const isTablet = useIsTablet();
  const hasLargeText = useHasLargeText();

  return isTablet && !hasLargeText;
}
