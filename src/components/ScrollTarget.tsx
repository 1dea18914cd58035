import {
  useContext,
  useEffect,
  useImperativeHandle,
  useState,
  type PropsWithChildren,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { useTheme } from '../theme/useTheme';
import { ScrollViewContext } from './screenBodyContext';

interface ScrollTargetProps extends PropsWithChildren {
  ref: Ref<{ focus(): void }>;
}

/** Scrolls to a picker when its form focuses it. Must be a direct child of a scrollable layout. */
export function ScrollTarget({ ref, children }: ScrollTargetProps) {
  const scrollViewRef = useContext(ScrollViewContext);
  const { isReducedMotion } = useTheme();
  const [offset, setOffset] = useState<number>();
  const [isRequested, setIsRequested] = useState(false);

  useImperativeHandle(ref, () => ({ focus: () => setIsRequested(true) }));

  // The request can precede the first layout.
  useEffect(() => {
    if (isRequested && offset !== undefined) {
      scrollViewRef?.current?.scrollTo({
        y: offset - spacingScale.sm,
        animated: !isReducedMotion,
      });
      setIsRequested(false);
    }
  }, [isReducedMotion, isRequested, offset, scrollViewRef]);

  return (
    <View onLayout={event => setOffset(event.nativeEvent.layout.y)}>
      {children}
    </View>
  );
}
