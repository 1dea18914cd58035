import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ScrollViewProps } from 'react-native';

/** Scrolls a list inside a sheet. On Android the sheet builds its own refresh control from these props. */
export function SheetScrollView({ children, ...scrollProps }: ScrollViewProps) {
  const { onRefresh, refreshing } = scrollProps.refreshControl?.props ?? {};

  return (
    <BottomSheetScrollView {...scrollProps} {...{ onRefresh, refreshing }}>
      {children}
    </BottomSheetScrollView>
  );
}
