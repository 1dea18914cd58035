import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacingScale } from '../theme/spacingScale';
import { useTheme } from '../theme/useTheme';
import { SheetContent, type SheetContentProps } from './SheetContent';
import {
  SheetBackdrop,
  SheetBackground,
  SheetContainer,
  SheetHandle,
} from './sheetParts';
import { useSheetRegistration } from './SheetProvider';
import { useAndroidBackPress } from './useAndroidBackPress';
import { useAnnouncement } from './useAnnouncement';

const TALL_SNAP_POINTS = ['100%'];

interface BottomSheetProps extends SheetContentProps {
  isOpen: boolean;
}

/**
 * The content renders at `SheetProvider`, so it cannot read a
 * context that its screen provides.
 */
export function BottomSheet({ isOpen, ...contentProps }: BottomSheetProps) {
  // Each opening mounts a new modal, because `dismiss()` on a closed modal
  // blocks its next `present()`.
  return isOpen ? <PresentedSheet {...contentProps} /> : null;
}

function PresentedSheet(contentProps: SheetContentProps) {
  const { isTall = false, onClose } = contentProps;
  const { isReducedMotion } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useSheetRegistration();
  useAnnouncement(contentProps.title);
  useAndroidBackPress(onClose);

  // The sheet is drawn above the navigator, so it would cover a screen that a notification opens.
  useEffect(
    () => navigation.addListener('blur', () => onClose()),
    [navigation, onClose],
  );

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  function handleDismiss() {
    // The ref is null when the parent has closed the sheet already.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacingScale.md}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      keyboardBehavior={isTall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      overrideReduceMotion={
        isReducedMotion ? ReduceMotion.Always : ReduceMotion.Never
      }
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetContent {...contentProps} />
    </BottomSheetModal>
  );
}
