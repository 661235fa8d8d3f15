import { createContext, useCallback, useContext, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

interface FormScroll {
  /** The `ScrollTarget` that was requested and not yet reached. A list opens the page that has it. */
  targetId: string | null;
  requestScroll: (targetId: string) => void;
  /** Completes the request. */
  scrollToView: (view: View) => void;
}

export const FormScrollContext = createContext<FormScroll | null>(null);

/** Creates the value of `FormScrollContext`, and the refs of the scroll view and its content. */
export function useFormScrollState(initialTargetId: string | null) {
  const [targetId, setTargetId] = useState(initialTargetId);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    setTargetId(null);
    if (!contentRef.current) return;

    view.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }, []);

  const formScroll: FormScroll = { targetId, requestScroll: setTargetId, scrollToView };

  return { formScroll, scrollViewRef, contentRef };
}

export function useFormScroll(): FormScroll {
  const formScroll = useContext(FormScrollContext);
  if (!formScroll) throw new Error('useFormScroll requires a FormScrollContext provider');

  return formScroll;
}
