import { type PropsWithChildren, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useFormScroll } from './useFormScroll';

/** A part of the form that `requestScroll(id)` brings to the top of the screen. */
export function ScrollTarget({ id, children }: PropsWithChildren<{ id: string }>) {
  const { targetId, scrollToView } = useFormScroll();
  const viewRef = useRef<View>(null);
  const isRequested = id === targetId;

  useEffect(() => {
    if (isRequested && viewRef.current) scrollToView(viewRef.current);
  }, [isRequested, scrollToView]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
});
