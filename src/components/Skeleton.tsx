import { View, type DimensionValue } from 'react-native';
import { cornerRadii } from '../theme/cornerRadii';
import { useTheme } from '../theme/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** One shape of a loading state. `LoadingState` animates and labels it. */
export function Skeleton({
  width = '100%',
  height = 12,
  radius = cornerRadii.sm,
}: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.skeleton,
      }}
    />
  );
}
