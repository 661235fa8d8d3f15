import { createContext, useCallback, useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

/** Scrolls `view` to the top of the enclosing `Screen`. It is null unless that screen scrolls. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** Creates the value of `ScrollToViewContext`, and the refs of the scroll view and its content. */
export function useScrollToView() {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;

    view.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SPACING.lg) }),
    );
  }, []);

  return { scrollViewRef, contentRef, scrollToView };
}
