import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DraftBanner } from '@/components/DraftBanner';
import { Screen } from '@/components/Screen';
import type { DraftStatus } from '@/hooks/useDraftForm';

interface CaptureScreenProps extends Pick<
  ComponentProps<typeof Screen>,
  'header' | 'footer' | 'children'
> {
  draftStatus: DraftStatus;
  /** A full-screen view over the form, such as the camera. It handles going back itself. */
  overlay?: ReactElement;
}

/** The frame of a capture form, whose children are `Columns`. */
export function CaptureScreen({ draftStatus, overlay, ...screenProps }: CaptureScreenProps) {
  const isCovered = overlay !== undefined;

  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.form}>
        <Screen isFullWidth banner={<DraftBanner {...draftStatus} />} {...screenProps} />
      </View>
      {overlay && <View style={StyleSheet.absoluteFill}>{overlay}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
});
