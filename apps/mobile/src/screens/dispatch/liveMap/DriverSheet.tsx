import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SheetBackground, SheetHandle } from '@/components/BottomSheet';
import { Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SPACING, useStyles } from '@/constants/theme';

interface DriverSheetProps {
  ref: Ref<BottomSheet>;
  collapsedHeight: number;
  /** Covers the bottom edge at every height of the sheet. */
  footer: ReactNode;
  children: ReactNode;
}

/** Also a button, because a screen reader's user cannot drag. */
function ResizeHandle() {
  const { t } = useTranslation('tracking');
  const { animatedIndex, expand, collapse } = useBottomSheet();

  return (
    <Touchable
      aria-label={t('map.resizeList')}
      hitSlop={SPACING.md}
      onPress={() => (animatedIndex.get() > 0 ? collapse() : expand())}
    >
      <SheetHandle />
    </Touchable>
  );
}

/** A sheet that stays over the map. It can be dragged up, but not closed. */
export function DriverSheet({ ref, collapsedHeight, footer, children }: DriverSheetProps) {
  const styles = useStyles(createStyles);
  const snapPoints = useMemo(() => [collapsedHeight, '90%'], [collapsedHeight]);

  return (
    <>
      <BottomSheet
        ref={ref}
        accessible={false}
        animateOnMount={false}
        enableDynamicSizing={false}
        snapPoints={snapPoints}
        backgroundComponent={SheetBackground}
        handleComponent={ResizeHandle}
        style={styles.sheet}
      >
        {children}
      </BottomSheet>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    sheet: { borderRadius: RADIUS.sheet, boxShadow: `0 -2px 12px ${palette.shadow}` },
    footer: { position: 'absolute', bottom: 0, width: '100%', backgroundColor: palette.card },
  });
