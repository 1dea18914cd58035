import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Hosts the sheets. Android has no `accessibilityViewIsModal`, so `children` are hidden from TalkBack beneath one. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);
  const areScreensHidden = Platform.OS === 'android' && sheetCount > 0;

  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={
            areScreensHidden ? 'no-hide-descendants' : 'auto'
          }
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Count the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const setSheetCount = useContext(SetSheetCountContext);

  useEffect(() => {
    setSheetCount?.(count => count + 1);
    return () => setSheetCount?.(count => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
