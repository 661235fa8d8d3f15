import { useEffect, useEffectEvent, useRef } from 'react';
import type { Text, TextLayoutEvent, TextProps } from 'react-native';

import { listTextLines } from './listTextLines';

/** Calls `onTextLayout`, which react-native-web ignores. A line has its text and no metrics. */
export function useTextLayout({ onTextLayout, children }: TextProps) {
  const textRef = useRef<Text & Element>(null);
  const hasListener = onTextLayout !== undefined;

  const reportLines = useEffectEvent((element: Element) => {
    const lines = listTextLines(element).map((text) => ({ text }));
    onTextLayout?.({ nativeEvent: { lines } } as TextLayoutEvent);
  });

  // An observer also reports once when it starts, which covers new `children` of the same size.
  useEffect(() => {
    const element = textRef.current;
    if (!element || !hasListener) return;

    const observer = new ResizeObserver(() => reportLines(element));
    observer.observe(element);

    return () => observer.disconnect();
  }, [hasListener, children]);

  return textRef;
}
