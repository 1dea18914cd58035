import PersistentSheet from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type PropsWithChildren, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { IconButton } from '../../../components/IconButton';
import { SheetBackground, SheetHandle } from '../../../components/sheetParts';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { MAX_HEADER_FONT_SCALE } from '../../../theme/textStyles';
import { useTheme } from '../../../theme/useTheme';

interface EventsSheetProps extends PropsWithChildren {
  eventCount: number | undefined;
  topInset: number;
  /** Without it, the sheet is fixed at its full height. */
  collapsedHeight: number | undefined;
}

export function EventsSheet({
  eventCount,
  topInset,
  collapsedHeight,
  children,
}: EventsSheetProps) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { isReducedMotion } = useTheme();
  const sheetRef = useRef<PersistentSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(
    () => (collapsedHeight ? [collapsedHeight, '100%'] : ['100%']),
    [collapsedHeight],
  );

  return (
    <PersistentSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoints}
      topInset={topInset}
      enableDynamicSizing={false}
      enableOverDrag={false}
      animateOnMount={false}
      overrideReduceMotion={
        isReducedMotion ? ReduceMotion.Always : ReduceMotion.Never
      }
      backgroundComponent={SheetBackground}
      // Without the mount animation, the sheet stays closed if its handle is measured last.
      handleComponent={null}
      onAnimate={(_fromIndex, toIndex) => setIsExpanded(toIndex > 0)}
      onChange={snapIndex => setIsExpanded(snapIndex > 0)}
    >
      <SheetHandle />
      <View style={styles.header}>
        <ThemedText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {eventCount
            ? t('nearby.count', { count: eventCount })
            : t('nearby.title')}
        </ThemedText>
        <IconButton
          icon={ScanLine}
          color="brand"
          label={t('nearby.scan')}
          onPress={() => navigation.navigate('Checkin', {})}
        />
        {snapPoints.length > 1 && (
          <IconButton
            icon={isExpanded ? MapIcon : List}
            color="brand"
            label={t(isExpanded ? 'nearby.showMap' : 'nearby.showList')}
            onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
          />
        )}
      </View>
      {children}
    </PersistentSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacingScale.gutter,
    paddingEnd: spacingScale.sm,
  },
  title: { flex: 1 },
});
