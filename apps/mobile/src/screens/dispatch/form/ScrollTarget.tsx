import { type PropsWithChildren, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollToViewContext } from '@/components/Screen';
import { SPACING } from '@/constants/theme';

import { useMoveFormContext } from './moveFormValues';
import { useFormScroll } from './useFormScroll';

/** A part of the form that a `ScrollRequest` brings into view. */
export function ScrollTarget({ id, children }: PropsWithChildren<{ id: string }>) {
  const { targetId, fieldName, completeScroll } = useFormScroll();
  const { formState, setFocus } = useMoveFormContext();
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  // A submit publishes its errors as it ends, and only then are collapsed invalid fields mounted.
  const isDue = id === targetId && !formState.isSubmitting;

  const revealTarget = useEffectEvent(() => {
    completeScroll();

    if (fieldName) setFocus(fieldName);
    else if (viewRef.current) scrollToView?.(viewRef.current);
  });

  useEffect(() => {
    if (isDue) revealTarget();
  }, [isDue]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
});
