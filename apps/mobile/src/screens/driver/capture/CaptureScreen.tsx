import { usePreventRemove } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';

import { DraftBanner } from '@/components/DraftBanner';
import type { DraftStatus } from '@/hooks/useDraftForm';

/** A full-screen view over a form, such as the camera. The form stays mounted under it. */
export interface Overlay {
  content: ReactNode;
  /** Called for Android's back button and the iOS back swipe. */
  onClose: () => void;
}

interface CaptureScreenProps extends Pick<
  ComponentProps<typeof Screen>,
  'header' | 'footer' | 'children'
> {
  draftStatus: DraftStatus;
  overlay?: Overlay;
}

export function CaptureScreen({ draftStatus, overlay, ...screenProps }: CaptureScreenProps) {
  const isCovered = overlay !== undefined;

  usePreventRemove(isCovered, () => overlay?.onClose());

  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <>
      <View aria-hidden={isCovered} style={styles.form}>
        <Screen banner={<DraftBanner {...draftStatus} />} {...screenProps} />
      </View>
      {overlay && <View style={StyleSheet.absoluteFill}>{overlay.content}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
});
