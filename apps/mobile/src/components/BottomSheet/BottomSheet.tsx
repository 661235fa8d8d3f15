import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { type Palette, RADIUS, SIZE, SPACING, useStyles } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { useHideScreensBehindSheet } from './BottomSheetHost';

export interface BottomSheetProps {
  isOpen: boolean;
  /** Called on a swipe down, a tap outside the sheet and Android's back button. */
  onClose: () => void;
  title?: string;
  /** Pass false for list rows, which bring their own margin. */
  isPadded?: boolean;
  /** Pass false when the content has vertical gestures of its own. */
  isContentDraggable?: boolean;
  /** Rendered in a portal outside the screen, so it cannot call route hooks. */
  children?: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('actions.close')}
      accessibilityHint=""
    />
  );
}

/** VoiceOver skips only the siblings of a modal view, and this one is a sibling of the navigator. */
function ModalContainer({ children }: PropsWithChildren) {
  useHideScreensBehindSheet();

  return (
    <View accessibilityViewIsModal style={useStyles(createStyles).container}>
      {children}
    </View>
  );
}

export function SheetBackground() {
  return <View style={useStyles(createStyles).background} />;
}

export function SheetHandle() {
  return <View style={useStyles(createStyles).handle} />;
}

function OpenSheet({
  onClose,
  title,
  isPadded = true,
  isContentDraggable = true,
  children,
}: BottomSheetProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, (useWindowDimensions().width - SIZE.readableWidth) / 2);
  const navigation = useContext(NavigationContext);
  const sheetRef = useRef<BottomSheetModal>(null);

  // The portal keeps the last content on screen while an unmounted sheet slides out.
  useLayoutEffect(() => {
    const sheet = sheetRef.current;

    Keyboard.dismiss();
    sheet?.present();
    return () => sheet?.dismiss();
  }, []);

  useAndroidBack(onClose);

  // A tapped notification can open another screen, which the sheet would otherwise cover.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  function handleDismiss() {
    // After unmounting, `onClose` could close another sheet that shares the parent's state.
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SIZE.touchTarget}
      enableContentPanningGesture={isContentDraggable}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: sideMargin }}
      onDismiss={handleDismiss}
    >
      {/* By default a tap would only blur a focused input, such as the scanner's hidden one. */}
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View onAccessibilityEscape={onClose} style={{ paddingBottom: insets.bottom + SPACING.lg }}>
          {title ? (
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
          ) : null}
          <View style={isPadded && styles.padded}>{children}</View>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A modal sheet as tall as its content. Text is typed on screens, never in a sheet. */
export function BottomSheet(props: BottomSheetProps) {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    background: {
      position: 'absolute',
      inset: 0,
      pointerEvents: 'none',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: palette.card,
    },
    handle: {
      width: 40,
      height: 4,
      alignSelf: 'center',
      marginTop: SPACING.sm,
      marginBottom: SPACING.lg,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.borderStrong,
      opacity: 0.5,
    },
    title: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
    padded: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  });
