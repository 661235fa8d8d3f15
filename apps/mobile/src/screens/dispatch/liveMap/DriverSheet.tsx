import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { SheetBackground, SheetHandle } from '@/components/BottomSheet';
import { type Palette, RADIUS, useStyles } from '@/constants/theme';

interface DriverSheetProps {
  ref: Ref<BottomSheet>;
  collapsedHeight: number;
  children: ReactNode;
}

/** A sheet that stays over the map. It can be dragged up, but not closed. */
export function DriverSheet({ ref, collapsedHeight, children }: DriverSheetProps) {
  const styles = useStyles(createStyles);
  const snapPoints = useMemo(() => [collapsedHeight, '90%'], [collapsedHeight]);

  return (
    <BottomSheet
      ref={ref}
      accessible={false}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={styles.sheet}
    >
      {children}
    </BottomSheet>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    sheet: { borderRadius: RADIUS.sheet, boxShadow: `0 -2px 12px ${palette.shadow}` },
  });
