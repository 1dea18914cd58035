import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { IconButton } from './IconButton';
import { Separator } from './Separator';
import { ThemedText } from './ThemedText';
import { useBottomPadding } from './useBottomPadding';

export interface SheetContentProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Fills the screen and pins `header` and `footer`. Otherwise the sheet fits its content. */
  isTall?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
}

export function SheetContent({
  title,
  onClose,
  isTall = false,
  header,
  footer,
  children,
}: SheetContentProps) {
  const { t } = useTranslation('components');
  const safeAreaPadding = { paddingBottom: useBottomPadding() };
  const dialogProps = {
    role: 'dialog',
    'aria-label': title,
    onAccessibilityEscape: onClose,
  } as const;

  const headerSection = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <ThemedText role="heading" variant="heading" style={styles.fill}>
          {title}
        </ThemedText>
        <IconButton
          icon={X}
          label={t('close')}
          color="secondary"
          onPress={() => onClose()}
        />
      </View>
      {header}
    </View>
  );
  const bodySection = (
    <View style={[styles.body, !footer && safeAreaPadding]}>{children}</View>
  );
  const footerSection = footer ? (
    <View style={[styles.footer, safeAreaPadding]}>{footer}</View>
  ) : null;

  return isTall ? (
    <View {...dialogProps} style={styles.fill}>
      {headerSection}
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {bodySection}
      </BottomSheetScrollView>
      {footerSection && <Separator />}
      {footerSection}
    </View>
  ) : (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View {...dialogProps}>
        {headerSection}
        {bodySection}
        {footerSection}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.gutter,
    paddingBottom: spacingScale.sm,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -spacingScale.md,
  },
  body: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.gutter,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.sm,
  },
  footer: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.gutter,
    paddingTop: spacingScale.md,
  },
});
